import { act, fireEvent, screen } from '@testing-library/react-native'

import type { DocumentWriter } from '@/platform/document-writer'

import { CONVERSATION_ID, storeConversationFixture } from '../support/export-conversations'
import { createMemoryDocuments } from '../support/memory-documents'
import { advanceTime, pressButton, renderApp } from '../support/render-app'
import { chooseMenuItem } from '../support/render-conversation'
import { createTestDevice } from '../support/test-device'

const REPLIES = [{ text: 'Io is volcanic' }, { text: 'Europa is icy' }]

function openConversation(route: 'chat' | 'compare', device = createTestDevice()) {
  const replies = route === 'chat' ? REPLIES.slice(0, 1) : REPLIES
  return renderApp({
    device,
    location: `/${route}/${CONVERSATION_ID}`,
    prepare: (services) => storeConversationFixture(services, { turns: [{ replies }] }),
  })
}

function createPrintingDevice(printPdf: DocumentWriter['printPdf']) {
  return createTestDevice({
    documentWriter: { ...createMemoryDocuments().documentWriter, printPdf },
  })
}

/** A device whose printing lasts until `finishPrinting` is called. */
function createPendingPrintDevice() {
  let resolvePrint: (uri: string) => void = () => {}
  const device = createPrintingDevice(() => new Promise((resolve) => (resolvePrint = resolve)))
  async function finishPrinting() {
    resolvePrint('file:///cache/export.pdf')
    await advanceTime()
  }
  return { device, finishPrinting }
}

test('acceptance 10: Export PDF opens the share sheet with the thread as text', async () => {
  const { device } = await openConversation('chat')

  await chooseMenuItem('Export PDF')

  expect(device.sharedItems).toEqual([
    {
      uri: expect.stringMatching(/\/Moons \d{4}-\d\d-\d\d\.pdf$/),
      mimeType: 'application/pdf',
      content: expect.stringMatching(/Name a moon[^]*<p>Io is volcanic<\/p>/),
    },
  ])
})

test('shares a whole comparison as Markdown', async () => {
  const { device } = await openConversation('compare')

  await chooseMenuItem('Share as Markdown')

  expect(device.sharedItems[0]?.content).toMatch(/^# Moons[^]*Io is volcanic[^]*Europa is icy/)
})

test("the column menu exports that provider's thread", async () => {
  const { device } = await openConversation('compare')

  await chooseMenuItem('Export PDF', 'OpenAI column menu')

  expect(device.sharedItems[0]?.content?.match(/Io is volcanic|Europa is icy/g)).toEqual([
    'Io is volcanic',
  ])
})

test('exports while offline', async () => {
  const { device } = await openConversation('chat')
  act(() => device.setOnline(false))

  await chooseMenuItem('Export PDF')

  expect(device.sharedItems).toHaveLength(1)
})

test('shows progress until the file is ready', async () => {
  const { device, finishPrinting } = createPendingPrintDevice()
  await openConversation('chat', device)

  await chooseMenuItem('Export PDF')
  expect(screen.getByText('Preparing the PDF…')).toBeOnTheScreen()
  expect(screen.getByLabelText('Conversation menu, exporting')).toBeOnTheScreen()

  await finishPrinting()
  expect(screen.queryByText('Preparing the PDF…')).toBeNull()
  expect(screen.getByLabelText('Conversation menu')).toBeOnTheScreen()
})

test('a double tap exports once', async () => {
  const { device } = await openConversation('chat')
  await pressButton('Conversation menu')
  const row = screen.getByRole('button', { name: 'Export PDF' })

  act(() => {
    fireEvent.press(row)
    fireEvent.press(row)
  })
  await advanceTime()

  expect(device.sharedItems).toHaveLength(1)
})

test('another menu starts no export while one is in progress', async () => {
  const { device, finishPrinting } = createPendingPrintDevice()
  await openConversation('compare', device)
  await chooseMenuItem('Export PDF')

  await chooseMenuItem('Share as Markdown', 'OpenAI column menu')
  await finishPrinting()

  expect(device.sharedItems).toMatchObject([{ mimeType: 'application/pdf' }])
})

test('explains a full disk', async () => {
  await openConversation(
    'chat',
    createPrintingDevice(() => Promise.reject(new Error('ENOSPC'))),
  )

  await chooseMenuItem('Export PDF')

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen()
})

test('a conversation without a prompt offers no export', async () => {
  await renderApp()
  await pressButton('New Single')

  await pressButton('Conversation menu')

  expect(screen.queryByText('Export PDF')).toBeNull()
})
