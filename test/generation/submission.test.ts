import { MAX_PROMPT_LENGTH } from '@/domain/limits'
import { RequestError } from '@/domain/request-error'
import { listDefaultModels } from '@/domain/settings'
import type { ChatRequest } from '@/providers/chat-provider'
import { deleteConversation, saveInstructions } from '@/services/conversations'
import { editDraft, selectDraft } from '@/services/drafts'
import { stopReplies, submitPrompt } from '@/services/generation/submit-prompt'
import { updateProviderSettings } from '@/services/settings'

import { startTestGeneration } from '../support/test-generation'
import { completeTurn, readReplies, sendPrompt, startServices } from '../support/test-services'

function listTurnTexts({ messages }: ChatRequest) {
  return messages.map(({ role, parts }) => [
    role,
    ...parts.map((part) => part.type === 'text' && part.text),
  ])
}

test("a follow-up carries only its own column's answer", async () => {
  const { stream, getStream, sendFollowUp } = await startTestGeneration('compare', 'A colour?')
  const otherStream = await getStream('anthropic')
  await stream.emitText('teal')
  await stream.finish()
  await otherStream.emitText('ochre')
  await otherStream.finish()

  await sendFollowUp('Why?')

  expect(listTurnTexts((await getStream('anthropic')).request)).toEqual([
    ['user', 'A colour?'],
    ['assistant', 'ochre'],
    ['user', 'Why?'],
  ])
})

test('a reply that was stopped before any text is left out of the next request', async () => {
  const { stopGeneration, sendFollowUp } = await startTestGeneration('single', 'First')
  await stopGeneration()

  const { request } = await sendFollowUp('Second')

  expect(listTurnTexts(request)).toEqual([['user', 'First', 'Second']])
})

test('a prompt that the provider refused is left out of the next request', async () => {
  const { stream, sendFollowUp } = await startTestGeneration('single', 'Too long')
  await stream.fail(new RequestError('bad_request'))

  const { request } = await sendFollowUp('Shorter')

  expect(listTurnTexts(request)).toEqual([['user', 'Shorter']])
})

test('Stop before the request leaves writes no usage record', async () => {
  const { services, device } = await startServices()
  const conversationId = await completeTurn(services, 'First')

  await Promise.all([
    sendPrompt(services, 'Second', { conversationId }),
    stopReplies(services, conversationId),
  ])

  expect([device.requests.length, await device.countRows('usage_records')]).toEqual([2, 2])
})

test('an edit made just as the first prompt was stored is sent as a follow-up', async () => {
  const { services, device } = await startServices()
  const conversationId = await completeTurn(services, 'First')
  editDraft(services, { conversationId, newConversationMode: 'compare' }, { text: 'Second' })

  const draft = selectDraft(services.drafts.getState(), {
    conversationId,
    newConversationMode: null,
  })
  await submitPrompt(services, draft, listDefaultModels(services.settings.getState()))

  expect(await device.countRows('turns')).toBe(2)
})

test('the instructions go to every column', async () => {
  const { services, device } = await startServices()
  const conversationId = await completeTurn(services, 'First')
  await saveInstructions(services, conversationId, 'Be brief.')

  await completeTurn(services, 'Second', { conversationId })

  expect(device.requests.slice(2).map((request) => request.instructions)).toEqual([
    'Be brief.',
    'Be brief.',
  ])
})

test('a follow-up skips a column whose provider is off, and says why', async () => {
  const { services } = await startServices()
  const conversationId = await completeTurn(services, 'First')
  await updateProviderSettings(services, 'anthropic', { isEnabled: false })

  await completeTurn(services, 'Second', { conversationId })

  expect(await readReplies(services, conversationId)).toMatchObject([
    { status: 'done' },
    { status: 'error', errorKind: 'provider_disabled' },
  ])
})

test('Send tapped twice stores one prompt', async () => {
  const { services, device } = await startServices()
  const conversationId = await completeTurn(services, 'First')

  await Promise.all([1, 2].map(() => sendPrompt(services, 'Second', { conversationId })))

  expect(await device.countRows('turns')).toBe(2)
})

test('a prompt at the length limit is sent', async () => {
  const { stream } = await startTestGeneration('single', 'x'.repeat(MAX_PROMPT_LENGTH))

  expect(listTurnTexts(stream.request)[0]?.[1]).toHaveLength(MAX_PROMPT_LENGTH)
})

test('a prompt past the length limit is refused with the limit', async () => {
  const { services } = await startServices()

  await expect(sendPrompt(services, 'x'.repeat(MAX_PROMPT_LENGTH + 1))).rejects.toMatchObject({
    userMessage: expect.stringContaining('500,000'),
  })
})

test('a comparison with one provider is refused', async () => {
  const { services } = await startServices({ keys: { openai: 'test-ok' } })

  await expect(sendPrompt(services, 'Moons?')).rejects.toThrow('MIN_COMPARE_PROVIDER_COUNT')
})

describe('deleting a conversation while it streams', () => {
  async function deleteWhileStreaming() {
    const generation = await startTestGeneration('compare')
    await generation.stream.emitText('Io')
    await deleteConversation(generation.services, generation.conversationId)
    return generation
  }

  test('aborts its requests', async () => {
    const { device } = await deleteWhileStreaming()

    expect(device.requests.map((request) => request.signal.aborted)).toEqual([true, true])
  })

  test('keeps its usage records', async () => {
    const { device } = await deleteWhileStreaming()

    expect(await device.countRows('usage_records')).toBe(2)
  })

  test.each(['conversations', 'threads', 'turns', 'messages'])(
    'leaves no row in %s',
    async (tableName) => {
      const { device } = await deleteWhileStreaming()

      expect(await device.countRows(tableName)).toBe(0)
    },
  )
})
