import { calcPrice } from '@pydantic/genai-prices'

import { calculateCost } from '@/domain/cost'
import type { ModelInfo } from '@/domain/model'
import type { ProviderId } from '@/domain/provider'
import type { TokenUsage } from '@/domain/token-usage'

import { listFakeModels } from '../../../dev/fake-provider/fake-models'
import { launchServices } from '../../../test/support/app-launch'
import { advanceUntilSettled } from '../../../test/support/test-clock'
import { completeTurn, readReplies, startServices } from '../../../test/support/test-services'
import { refreshModels } from '../model-catalog'
import { loadUsageReport } from '../usage-report'
import { loadPriceList } from './price-list'
import { resetUserPrice, saveUserPrice } from './user-prices'

function createModel(providerId: ProviderId, modelId: string, changes?: Partial<ModelInfo>) {
  return { ...listFakeModels(providerId)[0]!, modelId, ...changes }
}

const TIERED_MODEL = createModel('openai', 'gpt-6.2-sol')
const UNLISTED_MODEL = createModel('groq', 'model-without-a-price')
const PER_IMAGE_MODEL = createModel('xai', 'grok-imagine-image', { isImageOnly: true })
const USER_PRICE = { inputPerMTok: 1, outputPerMTok: 3 }

/** Returns nano-USD for one token. The rates come from the data, so an upgrade breaks no test. */
function getPublishedRate(model: ModelInfo, rateName: string, tier: 'base' | 'long' = 'base') {
  const providerId = model.providerId === 'xai' ? 'x-ai' : model.providerId
  const rate = calcPrice({}, model.modelId, { providerId })!.model_price[rateName]!
  if (typeof rate === 'number') return rate * 1000
  return (tier === 'base' ? rate.base : rate.tiers[0]!.price) * 1000
}

async function startPricing() {
  const app = await startServices()
  return {
    ...app,
    findPrice: async (model: ModelInfo) => (await loadPriceList(app.services)).findPrice(model),
    async calculateUsageCost(model: ModelInfo, usage: Partial<TokenUsage>) {
      const prices = await loadPriceList(app.services)
      const defaults = { inputTokens: 0, outputTokens: 0, isUsageEstimated: false }
      return prices.calculateUsageCost(model, { ...defaults, ...usage })
    },
  }
}

describe('a bundled price', () => {
  test.each([
    ['openai', 'gpt-4o-2024-08-06'],
    ['anthropic', 'claude-sonnet-5-6'],
    ['google', 'gemini-3.1-pro-preview'],
    ['xai', 'grok-4.7'],
    ['groq', 'openai/gpt-oss-120b'],
  ] as const)('follows the formula for plain tokens of %s %s', async (providerId, modelId) => {
    const { findPrice, calculateUsageCost } = await startPricing()
    const model = createModel(providerId, modelId)
    const usage = { inputTokens: 1000, outputTokens: 2000 }

    const price = await findPrice(model)

    expect(await calculateUsageCost(model, usage)).toBe(calculateCost(usage, price!))
  })

  test('charges cached tokens at their own rate, as a part of the input', async () => {
    const { calculateUsageCost } = await startPricing()

    const cost = await calculateUsageCost(TIERED_MODEL, {
      inputTokens: 1000,
      cachedInputTokens: 800,
    })

    expect(cost).toBeCloseTo(
      200 * getPublishedRate(TIERED_MODEL, 'input_mtok') +
        800 * getPublishedRate(TIERED_MODEL, 'cache_read_mtok'),
    )
  })

  test('charges no more cached tokens than the input holds', async () => {
    const { calculateUsageCost } = await startPricing()

    const cost = await calculateUsageCost(TIERED_MODEL, { inputTokens: 10, cachedInputTokens: 99 })

    expect(cost).toBeCloseTo(10 * getPublishedRate(TIERED_MODEL, 'cache_read_mtok'))
  })

  test('charges reasoning tokens once, as a part of the output', async () => {
    const { calculateUsageCost } = await startPricing()

    const cost = await calculateUsageCost(TIERED_MODEL, {
      outputTokens: 1000,
      reasoningTokens: 950,
    })

    expect(cost).toBeCloseTo(1000 * getPublishedRate(TIERED_MODEL, 'output_mtok'))
  })

  test('charges a long context at its own rates', async () => {
    const { calculateUsageCost } = await startPricing()

    const cost = await calculateUsageCost(TIERED_MODEL, { inputTokens: 400_000, outputTokens: 100 })

    expect(cost).toBeCloseTo(
      400_000 * getPublishedRate(TIERED_MODEL, 'input_mtok', 'long') +
        100 * getPublishedRate(TIERED_MODEL, 'output_mtok', 'long'),
    )
  })

  test('charges input image tokens at their own rate', async () => {
    const { calculateUsageCost } = await startPricing()
    const model = createModel('openai', 'gpt-image-1', { isImageOnly: true })

    const cost = await calculateUsageCost(model, { inputTokens: 500, imageInputTokens: 400 })

    expect(cost).toBeCloseTo(
      100 * getPublishedRate(model, 'input_mtok') +
        400 * getPublishedRate(model, 'input_image_mtok'),
    )
  })

  test('charges output image tokens at their own rate', async () => {
    const { calculateUsageCost } = await startPricing()
    const model = createModel('google', 'gemini-2.5-flash-image')

    const cost = await calculateUsageCost(model, { outputTokens: 1300, imageOutputTokens: 1290 })

    expect(cost).toBeCloseTo(
      10 * getPublishedRate(model, 'output_mtok') +
        1290 * getPublishedRate(model, 'output_image_mtok'),
    )
  })
})

describe('a model outside the bundled data', () => {
  test('has an unknown cost', async () => {
    const { calculateUsageCost } = await startPricing()

    expect(await calculateUsageCost(UNLISTED_MODEL, { inputTokens: 1000 })).toBeNull()
  })

  test("takes the price in the provider's model list", async () => {
    const { calculateUsageCost } = await startPricing()
    const model = { ...UNLISTED_MODEL, listedPrice: { inputPerMTok: 2, outputPerMTok: 4 } }

    expect(await calculateUsageCost(model, { inputTokens: 1000 })).toBe(2_000_000)
  })

  test('costs what the provider reports if it is priced by the image', async () => {
    const { calculateUsageCost } = await startPricing()

    expect(await calculateUsageCost(PER_IMAGE_MODEL, { billedNanoUsd: 20_000 })).toBe(20_000)
  })
})

describe("a user's price", () => {
  test('follows the formula alone, with cached tokens and a long context', async () => {
    const { services, calculateUsageCost } = await startPricing()
    await saveUserPrice(services, TIERED_MODEL, USER_PRICE)
    const usage = { inputTokens: 400_000, cachedInputTokens: 300_000, outputTokens: 2000 }

    expect(await calculateUsageCost(TIERED_MODEL, usage)).toBe(406_000_000)
  })

  test('of 0 is a known price', async () => {
    const { services, calculateUsageCost } = await startPricing()
    await saveUserPrice(services, UNLISTED_MODEL, { inputPerMTok: 0, outputPerMTok: 0 })

    expect(await calculateUsageCost(UNLISTED_MODEL, { inputTokens: 1000 })).toBe(0)
  })

  test('replaces an earlier edit', async () => {
    const { services, findPrice } = await startPricing()
    await saveUserPrice(services, TIERED_MODEL, { inputPerMTok: 9, outputPerMTok: 9 })

    await saveUserPrice(services, TIERED_MODEL, USER_PRICE)

    expect(await findPrice(TIERED_MODEL)).toMatchObject(USER_PRICE)
  })

  test('survives a model refresh', async () => {
    const { services, findPrice } = await startPricing()
    await saveUserPrice(services, TIERED_MODEL, USER_PRICE)

    await advanceUntilSettled(refreshModels(services, 'openai'))

    expect(await findPrice(TIERED_MODEL)).toEqual({ ...USER_PRICE, source: 'user' })
  })

  test('survives a restart', async () => {
    const { services, device, terminateApp } = await startPricing()
    await saveUserPrice(services, TIERED_MODEL, USER_PRICE)
    await terminateApp()

    const prices = await loadPriceList((await launchServices(device)).services)

    expect(prices.findPrice(TIERED_MODEL)).toEqual({ ...USER_PRICE, source: 'user' })
  })

  test('gives way to the bundled price after a reset', async () => {
    const { services, findPrice } = await startPricing()
    const bundledPrice = await findPrice(TIERED_MODEL)
    await saveUserPrice(services, TIERED_MODEL, USER_PRICE)

    await resetUserPrice(services, TIERED_MODEL)

    expect(await findPrice(TIERED_MODEL)).toEqual(bundledPrice)
  })

  test('does not rewrite earlier costs', async () => {
    const { services } = await startPricing()
    const conversationId = await completeTurn(services, 'Hello', { mode: 'single' })
    const [reply] = await readReplies(services, conversationId)

    await saveUserPrice(services, reply!, { inputPerMTok: 500, outputPerMTok: 500 })

    expect(await readReplies(services, conversationId)).toEqual([reply])
    expect((await loadUsageReport(services, '24h')).costNanoUsd).toBe(reply!.costNanoUsd)
  })
})
