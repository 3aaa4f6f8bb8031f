import { inspect } from 'node:util'

import { mapProviders, PROVIDER_IDS } from '@/domain/provider'
import { createChatProvider } from '@/providers/create-chat-provider'
import { saveApiKey, testApiKey } from '@/services/api-keys'
import { attachFiles } from '@/services/attachments/draft-attachments'
import { loadConversation } from '@/services/conversations'
import { selectDraft } from '@/services/drafts'
import { exportDocument } from '@/services/export/export-document'
import type { Services } from '@/services/services'
import { generateSynthesis } from '@/services/synthesis/generate-synthesis'

import { type ProviderServer, startProviderServer } from './support/provider-server'
import { createTestDevice, type TestDevice } from './support/test-device'
import { sendPrompt, startServices } from './support/test-services'

const MARKER = 'MARKER7f3a'
const MARKER_KEYS = mapProviders((providerId) => `sk-${MARKER}-${providerId}-0123456789`)
const CONSOLE_METHODS = ['log', 'info', 'warn', 'error', 'debug'] as const

function enqueueEchoingErrors(server: ProviderServer, status: number) {
  for (const providerId of PROVIDER_IDS) {
    const apiKey = MARKER_KEYS[providerId]
    const message = `Bad key ${apiKey}, also shown as ${apiKey.slice(0, 14)}****6789`
    const body = JSON.stringify({ type: 'error', error: { type: 'api_error', message } })
    const chunks = [status === 200 ? `event: error\ndata: ${body}\n\n` : body]
    server.enqueueResponse(providerId, { status, chunks })
  }
}

async function dumpDatabase({ connection }: TestDevice) {
  const tableNames = await connection.query(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  )
  return Promise.all(tableNames.map(([name]) => connection.query(`SELECT * FROM "${name}"`, [])))
}

async function runEveryFlow(services: Services, device: TestDevice, server: ProviderServer) {
  const thrownErrors: unknown[] = []
  const waitForReplies = () => Promise.all(services.tasks.getState().map((task) => task.completion))
  for (const providerId of PROVIDER_IDS)
    await saveApiKey(services, providerId, MARKER_KEYS[providerId])

  enqueueEchoingErrors(server, 500)
  for (const providerId of PROVIDER_IDS) {
    await testApiKey(services, providerId, '').catch((error) => thrownErrors.push(error))
  }

  const conversationId = await sendPrompt(services, 'Name three moons of Jupiter')
  await waitForReplies()
  const { latestTurn } = (await loadConversation(services, conversationId))!
  await generateSynthesis(services, latestTurn)

  const target = { conversationId, newConversationMode: null }
  await attachFiles(services, target, [
    device.createSourceFile({ fileName: 'notes.txt', content: 'Io' }),
  ])
  const { attachments } = selectDraft(services.drafts.getState(), target)
  for (const status of [200, 400, 429, 401]) {
    enqueueEchoingErrors(server, status)
    await sendPrompt(services, 'And Saturn?', { conversationId, attachments })
    await waitForReplies()
  }

  for (const format of ['pdf', 'markdown'] as const) {
    await exportDocument(services, { kind: 'conversation', conversationId }, format)
    await exportDocument(services, { kind: 'synthesis', turnId: latestTurn.id }, format)
  }
  return thrownErrors
}

let server: ProviderServer
let traces: Record<string, string>

beforeAll(async () => {
  server = await startProviderServer()
  const consoleSpies = CONSOLE_METHODS.map((method) => jest.spyOn(console, method))
  const device = createTestDevice({
    createChatProvider: (providerId, apiKey) =>
      createChatProvider(providerId, apiKey, server.fetch),
  })
  const { services } = await startServices({ device, keys: {} })

  const thrownErrors = await runEveryFlow(services, device, server)

  const serializeValue = (value: unknown) =>
    inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null })
  traces = {
    rows: serializeValue(await dumpDatabase(device)),
    settings: serializeValue(device.settingsItems),
    files: serializeValue([...device.files].map(([path, content]) => [path, content.toString()])),
    logs: serializeValue(consoleSpies.map((spy) => spy.mock.calls)),
    errors: serializeValue(thrownErrors),
    queries: serializeValue(
      services.queryClient
        .getQueryCache()
        .getAll()
        .map((query) => query.state),
    ),
    urls: serializeValue(server.requests.map((request) => request.path)),
    bodies: serializeValue(server.requests.map((request) => request.body)),
    exports: serializeValue(device.sharedItems),
  }
})

afterAll(() => server.close())

test.each(['rows', 'errors'])(
  'an error that echoes the key reaches the %s redacted',
  (traceName) => {
    expect(traces[traceName]).toContain('Bad key [redacted]')
  },
)

test.each(['rows', 'settings', 'files', 'logs', 'errors', 'queries', 'urls', 'bodies', 'exports'])(
  'no part of a key is in the %s',
  (traceName) => {
    expect(traces[traceName]).not.toContain(MARKER)
  },
)

test("each request's headers carry its own provider's key and no other", () => {
  for (const { providerId, headers } of server.requests) {
    const sentKeys = Object.values(MARKER_KEYS).filter((apiKey) =>
      JSON.stringify(headers).includes(apiKey),
    )
    expect(sentKeys).toEqual([MARKER_KEYS[providerId]])
  }
})
