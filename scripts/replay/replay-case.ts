import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { isDeepStrictEqual } from 'node:util'

import { z } from 'zod'

import { PROVIDER_IDS } from '@/domain/provider'
import { RequestError } from '@/domain/request-error'
import type { ChatProvider, StreamEvent } from '@/providers/chat-provider'
import { createChatProvider } from '@/providers/create-chat-provider'
import { createModelInfo } from '@/providers/models/model-list'

import { createRecordedFetch } from './recorded-fetch'

const caseSchema = z.object({
  provider: z.enum(PROVIDER_IDS),
  operation: z.enum(['stream', 'listModels']),
  modelId: z.string().nullish(),
  status: z.number(),
  headers: z.record(z.string(), z.string()).default({}),
  expected: z
    .looseObject({
      includedModelIds: z.array(z.string()).optional(),
      excludedModelIds: z.array(z.string()).optional(),
    })
    .nullish(),
})

type RecordedCase = z.infer<typeof caseSchema>

type ReplayResult = Record<string, unknown> & { modelIds?: string[] }

/** Rethrows an unclassified `error`, which is a defect in the adapter. */
function requireRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) return error
  throw error
}

async function replayStream(provider: ChatProvider, recorded: RecordedCase): Promise<ReplayResult> {
  const events: StreamEvent[] = []
  let error: RequestError | undefined
  try {
    const batches = provider.stream({
      model: createModelInfo({ providerId: recorded.provider, modelId: recorded.modelId ?? '' }),
      instructions: '',
      messages: [{ role: 'user', parts: [{ type: 'text', text: 'Replay' }] }],
      signal: new AbortController().signal,
    })
    for await (const batch of batches) events.push(...batch)
  } catch (caughtError) {
    error = requireRequestError(caughtError)
  }

  const usage = events
    .flatMap((event) => (event.type === 'usage' ? event.usage : []))
    .reduce((earlier, later) => ({ ...earlier, ...later }), {})
  return {
    status: error ? 'error' : 'done',
    text: events.map((event) => (event.type === 'text' ? event.text : '')).join(''),
    inputTokens: usage.inputTokens ?? null,
    outputTokens: usage.outputTokens ?? null,
    imageCount: events.filter((event) => event.type === 'image').length,
    finishReason: events.find((event) => event.type === 'finish')?.finishReason ?? null,
    errorKind: error?.kind ?? null,
    retryAfterSeconds: error?.retryAfterSeconds ?? null,
  }
}

async function replayModelList(provider: ChatProvider): Promise<ReplayResult> {
  try {
    const models = await provider.listModels(new AbortController().signal)
    return { status: 'done', errorKind: null, modelIds: models.map((model) => model.modelId) }
  } catch (error) {
    return { status: 'error', errorKind: requireRequestError(error).kind, modelIds: [] }
  }
}

function listDifferences(result: ReplayResult, expected: RecordedCase['expected']): string[] {
  const { includedModelIds = [], excludedModelIds = [], ...expectedFields } = expected ?? {}
  const modelIds = result.modelIds ?? []
  return [
    ...Object.entries(expectedFields)
      .filter(([field, value]) => !isDeepStrictEqual(result[field], value))
      .map(([field, value]) => `expected ${field} to be ${JSON.stringify(value)}`),
    ...includedModelIds
      .filter((modelId) => !modelIds.includes(modelId))
      .map((modelId) => `expected modelIds to include ${modelId}`),
    ...excludedModelIds
      .filter((modelId) => modelIds.includes(modelId))
      .map((modelId) => `expected modelIds to exclude ${modelId}`),
  ]
}

/** Feeds the response in `caseDirectory` to its real adapter and compares with `expected`. */
export async function replayCase(
  caseDirectory: string,
): Promise<{ result: ReplayResult; differences: string[] }> {
  const caseText = readFileSync(join(caseDirectory, 'case.json'), 'utf8')
  const recorded = caseSchema.parse(JSON.parse(caseText))
  const fetch = createRecordedFetch(caseDirectory, recorded)
  const provider = createChatProvider(recorded.provider, 'replay-api-key', fetch)
  const result =
    recorded.operation === 'stream'
      ? await replayStream(provider, recorded)
      : await replayModelList(provider)
  return { result, differences: listDifferences(result, recorded.expected) }
}
