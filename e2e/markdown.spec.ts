import { expect, type Page, test } from '@playwright/test'

import { openApp, sendPrompt, startConversation, waitForReplies } from './support/app'

async function requestSampleAnswer(page: Page) {
  await openApp(page)
  await startConversation(page, 'Single')
  await sendPrompt(page, 'Explain Bayes with a worked example')
  await waitForReplies(page)
}

test('loads the typesetter and draws a formula', async ({ page }) => {
  await requestSampleAnswer(page)

  await expect(page.getByRole('img', { name: 'P(H)', exact: true }).locator('path')).toBeVisible()
})

test('scrolls a wide table sideways inside the answer', async ({ page }) => {
  await requestSampleAnswer(page)
  const lastHeader = page.getByRole('columnheader', { name: 'What it means' })

  await lastHeader.scrollIntoViewIfNeeded()

  await expect(lastHeader).toBeInViewport({ ratio: 0.95 })
  expect(await page.getByRole('table').evaluate((table) => table.scrollLeft)).toBeGreaterThan(0)
})
