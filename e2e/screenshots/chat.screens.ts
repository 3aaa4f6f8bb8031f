import { PROMPTS } from '../../dev/fake-provider/scripted-answers'
import { clickButton, openApp, sendPrompt, startConversation, waitForReplies } from '../support/app'
import { defineScreenshots } from '../support/screenshots'

defineScreenshots('chat', async (page, captureScreen) => {
  await openApp(page)
  await startConversation(page, 'Single')
  await captureScreen('chat-new')
  await sendPrompt(page, PROMPTS.slowQuery)
  await waitForReplies(page)
  await clickButton(page, /^Model: /)
  await page.getByRole('tab', { name: 'Anthropic' }).click()
  await captureScreen('model-picker')
  await page.getByRole('radio', { name: 'Claude Sonnet 5.6' }).click()
  await sendPrompt(page, PROMPTS.index)
  await waitForReplies(page)
  await captureScreen('chat-done')
  await clickButton(page, /^Thought for/)
  await captureScreen('chat-reasoning')
  await sendPrompt(page, PROMPTS.lisbon)
  await page.getByText('Day 2').waitFor()
  await clickButton(page, 'Stop')
  await captureScreen('chat-stopped')

  await clickButton(page, 'Conversation menu')
  await captureScreen('conversation-menu')
  for (const item of ['Instructions', 'Rename', 'Delete']) {
    await clickButton(page, item)
    await captureScreen(`conversation-${item.toLowerCase()}`)
    await clickButton(page, 'Close')
    await clickButton(page, 'Conversation menu')
  }
})
