import { expect, type Locator, type Page, test } from '@playwright/test'

import { PROMPTS } from '../dev/fake-provider/scripted-answers'
import { clickButton, getButton, openApp, sendPrompt, startConversation } from './support/app'

const END_TOLERANCE = 40

// Two columns are in view.
test.use({ viewport: { width: 744, height: 700 } })

function getTranscript(page: Page, providerId: string) {
  return page.getByTestId(`column-${providerId}`).getByTestId('transcript')
}

function measureScroll(transcript: Locator) {
  return transcript.evaluate(({ scrollTop, scrollHeight, clientHeight }) => ({
    offset: scrollTop,
    endDistance: scrollHeight - clientHeight - scrollTop,
  }))
}

async function waitForLine(transcript: Locator, lineNumber: number) {
  await transcript.getByText(`Line ${lineNumber} of`).waitFor({ timeout: 60_000 })
}

async function expectAtEnd(transcript: Locator) {
  await expect
    .poll(async () => (await measureScroll(transcript)).endDistance)
    .toBeLessThan(END_TOLERANCE)
}

/** Starts a 200-line answer in every column, and scrolls the first one up at line 30. */
async function scrollUpWhileStreaming(page: Page) {
  await openApp(page)
  await startConversation(page, 'Compare')
  await sendPrompt(page, PROMPTS.longList)
  const transcript = getTranscript(page, 'openai')
  await waitForLine(transcript, 30)
  await transcript.hover()
  await page.mouse.wheel(0, -2000)
  await getButton(page, 'Jump to latest').waitFor()
  return transcript
}

test('a column that the reader scrolled up keeps its offset while it streams', async ({ page }) => {
  const transcript = await scrollUpWhileStreaming(page)

  const { offset } = await measureScroll(transcript)

  await waitForLine(transcript, 100)

  expect((await measureScroll(transcript)).offset).toBe(offset)
})

test('the column beside it keeps following its end', async ({ page }) => {
  const transcript = await scrollUpWhileStreaming(page)

  await waitForLine(transcript, 60)

  await expectAtEnd(getTranscript(page, 'anthropic'))
})

test('following resumes when the reader returns to the end', async ({ page }) => {
  const transcript = await scrollUpWhileStreaming(page)

  await page.mouse.wheel(0, 20_000)
  await waitForLine(transcript, 100)

  await expectAtEnd(transcript)
})

test('the jump button returns to the end and resumes following', async ({ page }) => {
  const transcript = await scrollUpWhileStreaming(page)

  await clickButton(page, 'Jump to latest')
  await waitForLine(transcript, 100)

  await expectAtEnd(transcript)
})
