import { clickButton, openApp } from '../support/app'
import { defineScreenshots } from '../support/screenshots'

defineScreenshots('export', async (page, captureScreen) => {
  await openApp(page)
  await clickButton(page, /^Is it safe to keep a laptop/)
  await clickButton(page, 'OpenAI column menu')
  await captureScreen('export-column-menu')
  await clickButton(page, 'Close')
  await clickButton(page, 'Conversation menu')
  await captureScreen('export-conversation-menu')
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('ENOSPC')
    }
  })
  await clickButton(page, 'Export PDF')
  await page.getByText(/storage is full/).waitFor()
  await captureScreen('export-failed')
})
