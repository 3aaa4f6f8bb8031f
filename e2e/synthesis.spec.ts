import { expect, type Page, test } from '@playwright/test'

import { PROMPTS } from '../dev/fake-provider/scripted-answers'
import { clickButton, getButton, openApp, sendPrompt, waitForReplies } from './support/app'

/** The last paragraph of Anthropic's answer, which starts below the fold of a small phone. */
const PASSAGE = 'set it to 80% to extend battery life'

test.use({ viewport: { width: 320, height: 568 } })

test.beforeEach(async ({ page }) => {
  await openApp(page)
  await page
    .getByText(/^Is it safe to keep a laptop/)
    .first()
    .click()
  await clickButton(page, 'Synthesise')
  await getButton(page, 'Export PDF').waitFor({ timeout: 90_000 })
})

async function showPassage(page: Page) {
  await clickButton(page, /^An 80% limit/)
  await clickButton(page, new RegExp(`^“${PASSAGE}`))
}

function getHighlight(page: Page) {
  return page.getByTestId('column-anthropic').getByTestId('markdown-highlight')
}

test('Show scrolls to the highlighted passage', async ({ page }) => {
  await showPassage(page)

  await expect(getHighlight(page)).toBeInViewport()
})

test('Show opens the same passage twice', async ({ page }) => {
  await showPassage(page)
  await expect(getHighlight(page)).toBeInViewport()
  await page.getByTestId('column-anthropic').getByText('Yes, leaving it').scrollIntoViewIfNeeded()
  await page.getByRole('tab', { name: /^Groq/ }).click()
  await clickButton(page, 'View synthesis')

  await showPassage(page)

  await expect(getHighlight(page)).toBeInViewport()
})

test('Show leaves the overview, also for the same passage', async ({ page }) => {
  await showPassage(page)
  await clickButton(page, 'Show overview')
  await clickButton(page, 'View synthesis')

  await showPassage(page)

  await expect(getHighlight(page)).toBeInViewport()
})

test('Show opens a passage of an earlier turn', async ({ page }) => {
  await clickButton(page, 'Close synthesis')
  await sendPrompt(page, PROMPTS.moons)
  await waitForReplies(page)
  await clickButton(page, 'View synthesis for prompt 1')

  await showPassage(page)

  await expect(getHighlight(page)).toBeInViewport()
})
