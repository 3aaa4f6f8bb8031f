import { clickButton, getButton, openApp, openTab } from '../support/app'
import { defineScreenshots } from '../support/screenshots'

defineScreenshots('first launch', async (page, captureScreen) => {
  await openApp(page, 'empty')
  await getButton(page, 'Add a provider key').waitFor()
  await captureScreen('onboarding')

  await clickButton(page, 'Add a provider key')
  await captureScreen('settings-fresh')

  const keyField = page.getByLabel('OpenAI API key')
  await keyField.fill('test-401')
  await clickButton(page, 'Test OpenAI key')
  await getButton(page, 'OpenAI, Key rejected').waitFor()
  await captureScreen('settings-key-rejected')

  await keyField.fill('test-ok')
  await clickButton(page, 'Test OpenAI key')
  await getButton(page, 'OpenAI, Configured').waitFor()
  await captureScreen('settings-key-tested')

  await openTab(page, 'Chats')
  await captureScreen('home-empty')
  await clickButton(page, 'New')
  await captureScreen('home-new-menu-one-provider')
})

defineScreenshots('settings', async (page, captureScreen) => {
  await openApp(page)
  await openTab(page, 'Settings')
  await page.getByRole('switch', { name: 'Use Groq' }).click()
  await captureScreen('settings')

  await clickButton(page, 'About')
  await captureScreen('about')
  await clickButton(page, 'Back')

  await clickButton(page, 'OpenAI, Configured')
  await clickButton(page, /^OpenAI default model/)
  await captureScreen('settings-model-picker')
  await clickButton(page, 'Close')

  await page.context().setOffline(true)
  await captureScreen('settings-offline')

  await clickButton(page, 'Delete OpenAI key')
  await captureScreen('settings-delete-key')
  await clickButton(page, 'Delete key')
  for (const providerName of ['Anthropic', 'Google', 'xAI', 'Groq']) {
    await clickButton(page, new RegExp(`^${providerName}, `))
    await clickButton(page, `Delete ${providerName} key`)
    await clickButton(page, 'Delete key')
  }
  await openTab(page, 'Chats')
  await captureScreen('home-without-keys')
})
