import type { Page } from '@playwright/test'

import { PROMPTS } from '../../dev/fake-provider/scripted-answers'
import { TEST_KEYS } from '../../dev/fake-provider/test-keys'
import {
  clickButton,
  getButton,
  openApp,
  sendPrompt,
  setTestKey,
  waitForReplies,
} from '../support/app'
import { defineScreenshots } from '../support/screenshots'

async function openBatteryComparison(page: Page) {
  await openApp(page)
  await page
    .getByText(/^Is it safe to keep a laptop/)
    .first()
    .click()
}

async function waitForSynthesis(page: Page) {
  await getButton(page, 'Export PDF').waitFor({ timeout: 90_000 })
}

defineScreenshots('synthesis', async (page, captureScreen) => {
  await openBatteryComparison(page)
  await captureScreen('synthesis-button')
  await clickButton(page, 'Synthesise')
  await page.getByText('Writing section 2 of 4…').waitFor()
  await captureScreen('synthesis-progress')
  await waitForSynthesis(page)
  await captureScreen('synthesis-done')
  await clickButton(page, /^An 80% limit/)
  await captureScreen('synthesis-quotes')
  await getButton(page, 'Share as Markdown').scrollIntoViewIfNeeded()
  await captureScreen('synthesis-sources')
  await clickButton(page, /^“set it to 80%/)
  await captureScreen('synthesis-passage')

  await page.getByTestId('column-anthropic').getByRole('button', { name: 'Regenerate' }).click()
  await waitForReplies(page)
  await sendPrompt(page, PROMPTS.moons)
  await waitForReplies(page)
  const earlierButton = page
    .getByTestId('column-anthropic')
    .getByRole('button', { name: /^View synthesis/ })
  await earlierButton.scrollIntoViewIfNeeded()
  await captureScreen('synthesis-earlier-turn')
  await page.context().setOffline(true)
  await earlierButton.click()
  await clickButton(page, /^An 80% limit/)
  await captureScreen('synthesis-outdated-offline')
})

defineScreenshots('synthesis errors', async (page, captureScreen) => {
  await openBatteryComparison(page)
  await clickButton(page, 'Synthesise')
  await clickButton(page, 'Stop')
  await captureScreen('synthesis-stopped')
  await setTestKey(page, 'openai', TEST_KEYS.rateLimited)
  await clickButton(page, 'Synthesise')
  await page.getByText('Rate limited').waitFor()
  await captureScreen('synthesis-rate-limited')
  await clickButton(page, /^Synthesis model/)
  await page.getByRole('tab', { name: 'Groq', exact: true }).click()
  await page.getByText('Qwen3.8 27B').filter({ visible: true }).click()
  await clickButton(page, 'Retry')
  await waitForSynthesis(page)
  await setTestKey(page, 'groq', TEST_KEYS.rejected)
  await clickButton(page, 'Regenerate')
  await page.getByText(/^Key rejected/).waitFor()
  await captureScreen('synthesis-key-rejected')
  await clickButton(page, 'Open Settings')
  await getButton(page, /^Synthesis model/).scrollIntoViewIfNeeded()
  await captureScreen('synthesis-model-unusable')
  await clickButton(page, /^Synthesis model/)
  await captureScreen('synthesis-model-menu')
})
