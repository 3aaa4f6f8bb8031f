import type { Page } from '@playwright/test'

import {
  clickButton,
  getButton,
  openApp,
  sendPrompt,
  startConversation,
  waitForReplies,
} from '../support/app'
import { createDocument, dispatchDragEvent, drawImage, pickFiles } from '../support/attachments'
import { defineScreenshots, VIEWPORTS } from '../support/screenshots'

const PDF = createDocument('Quarterly report, final version 3.pdf', '%PDF-1.7'.padEnd(1_300_000))
const TEXT = createDocument('slow-query.txt', 'SELECT * FROM events;\n'.repeat(180))

async function replaceModel(page: Page, currentName: RegExp, modelName: string) {
  await clickButton(page, currentName)
  await page.getByRole('radio', { name: modelName, exact: true }).click()
}

defineScreenshots('attachments in a chat', async (page, captureScreen) => {
  await openApp(page)
  await startConversation(page, 'Single')
  await clickButton(page, 'Attach')
  await captureScreen('attach-menu')
  await clickButton(page, 'Close')
  const photo = await drawImage(page, { name: 'receipt.jpg', width: 4032, height: 3024 })
  await pickFiles(page, 'Documents', [
    TEXT,
    createDocument('scan.pdf', 'JFIF'),
    createDocument('notes.txt', ''),
  ])
  await captureScreen('attach-refused')
  await pickFiles(page, 'Photos', [photo])
  await captureScreen('attach-converting')
  await getButton(page, 'View receipt.jpg').waitFor({ timeout: 90_000 })
  await sendPrompt(page, 'Does the receipt match the query?')
  await waitForReplies(page)
  await captureScreen('attach-thread')
  await clickButton(page, 'View receipt.jpg')
  await captureScreen('attach-viewer')
  await clickButton(page, 'Close')

  const menuPhoto = await drawImage(page, { name: 'menu.jpg', width: 600, height: 800, hue: 340 })
  if (page.viewportSize()?.width === VIEWPORTS.tablet.width) {
    await dispatchDragEvent(page, 'dragenter', menuPhoto)
    await captureScreen('attach-drop-target')
    await dispatchDragEvent(page, 'drop', menuPhoto)
  } else {
    await pickFiles(page, 'Photos', [menuPhoto])
  }
  await clickButton(page, /^Model: /)
  await page.getByRole('tab', { name: 'Groq' }).click()
  await page.getByRole('radio', { name: 'GPT OSS 120B' }).click()
  await captureScreen('attach-blocked')
})

defineScreenshots('attachments in a comparison', async (page, captureScreen) => {
  await openApp(page)
  await startConversation(page, 'Compare')
  await pickFiles(page, 'Photos', [
    await drawImage(page, { name: 'first.jpg', width: 800, height: 600 }),
    await drawImage(page, { name: 'second.jpg', width: 600, height: 800, hue: 340 }),
  ])
  await pickFiles(page, 'Documents', [PDF])
  await page.getByText(/^PDF · /).waitFor()
  await captureScreen('attach-compare-warning')
  await sendPrompt(page, 'Do these receipts match the report?')
  await waitForReplies(page)
  await page.getByRole('tab', { name: /^xAI/ }).click()
  await captureScreen('attach-compare-skipped')
  await sendPrompt(page, 'And the total?')
  await waitForReplies(page)
  await captureScreen('attach-compare-follow-up')
})

defineScreenshots('generated images', async (page, captureScreen) => {
  await openApp(page)
  await startConversation(page, 'Compare')
  await replaceModel(page, /^Model: GPT-6/, 'GPT Image 2')
  await replaceModel(page, /^Model: Gemini/, 'Gemini 3 Pro Image')
  await replaceModel(page, /^Model: Grok/, 'Grok Imagine Image')
  await sendPrompt(page, 'A mountain range at sunrise, flat poster style')
  await page.getByText('Making the image…').first().waitFor()
  await captureScreen('image-pending')
  await getButton(page, 'Send').waitFor()
  await captureScreen('image-done')
  await clickButton(page, 'Show overview')
  await captureScreen('image-overview')
})
