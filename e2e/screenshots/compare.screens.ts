import { PROMPTS } from '../../dev/fake-provider/scripted-answers'
import { TEST_KEYS } from '../../dev/fake-provider/test-keys'
import {
  clickButton,
  getButton,
  openApp,
  sendPrompt,
  setTestKey,
  startConversation,
  waitForReplies,
} from '../support/app'
import { defineScreenshots } from '../support/screenshots'

defineScreenshots('compare', async (page, captureScreen) => {
  await openApp(page)
  await startConversation(page, 'Compare')
  await captureScreen('compare-new')
  await clickButton(page, PROMPTS.battery)
  await clickButton(page, /^Estimated cost/)
  await captureScreen('compare-estimate')
  await clickButton(page, 'Close')
  await clickButton(page, 'Send')
  await page.getByRole('tab', { name: /^Anthropic/ }).click()
  await page.getByText('What wears a battery out').waitFor()
  await captureScreen('compare-streaming')
  await getButton(page, 'Send').waitFor()
  await page.getByTestId('column-anthropic').getByRole('button', { name: 'Pick as best' }).click()
  await captureScreen('compare-done')
  await page.getByTestId('column-anthropic').getByRole('button', { name: / out / }).click()
  await captureScreen('reply-detail')
  await clickButton(page, 'Close')
  await clickButton(page, 'Anthropic column menu')
  await captureScreen('compare-column-menu')
  await clickButton(page, 'Close')
  await clickButton(page, 'Show overview')
  await page.getByRole('textbox', { name: 'Prompt' }).fill('What about phones?')
  await captureScreen('compare-overview')
  await clickButton(page, 'Show columns')
  await sendPrompt(page, PROMPTS.moons)
  await waitForReplies(page)
  await captureScreen('compare-follow-up')
  await page.context().setOffline(true)
  await captureScreen('compare-offline')
})

defineScreenshots('compare errors', async (page, captureScreen) => {
  await openApp(page)
  await setTestKey(page, 'openai', TEST_KEYS.rejected)
  await setTestKey(page, 'anthropic', TEST_KEYS.droppedConnection)
  await setTestKey(page, 'google', TEST_KEYS.rateLimited)
  await setTestKey(page, 'xai', TEST_KEYS.timeout)
  await setTestKey(page, 'groq', TEST_KEYS.noUsage)
  await startConversation(page, 'Compare')
  await sendPrompt(page, PROMPTS.battery)
  await page.getByText('Connection lost').waitFor()
  await captureScreen('compare-key-rejected')
  await page.getByRole('tab', { name: /^Anthropic/ }).click()
  await captureScreen('compare-connection-lost')
  await page.getByRole('tab', { name: /^xAI/ }).click()
  await captureScreen('compare-queued')
  await clickButton(page, 'Stop')
  await clickButton(page, 'Show overview')
  await captureScreen('compare-overview-errors')
})
