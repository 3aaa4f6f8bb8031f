import { PROMPTS } from '../../dev/fake-provider/scripted-answers'
import { TEST_KEYS } from '../../dev/fake-provider/test-keys'
import {
  clickButton,
  openApp,
  openTab,
  sendPrompt,
  setTestKey,
  startConversation,
} from '../support/app'
import { breakDatabase } from '../support/database-faults'
import { defineScreenshots } from '../support/screenshots'

for (const [fault, stateName] of [
  ['stall', 'loading'],
  ['fail', 'error'],
] as const) {
  defineScreenshots(`${stateName} states`, async (page, captureScreen) => {
    await openApp(page)
    await page.getByText(PROMPTS.moons).waitFor()
    await breakDatabase(page, fault)
    await page.getByRole('textbox', { name: 'Search' }).fill('moon')
    await captureScreen(`search-${stateName}`)
    await clickButton(page, 'Clear search')
    await openTab(page, 'Usage')
    await captureScreen(`usage-${stateName}`)
    await openTab(page, 'Settings')
    await clickButton(page, /^Pricing/)
    await captureScreen(`pricing-${stateName}`)
    await clickButton(page, 'Back')
    await openTab(page, 'Chats')
    await clickButton(page, /^Is it safe to keep a laptop/)
    await captureScreen(`conversation-${stateName}`)
  })
}

defineScreenshots('failed start', async (page, captureScreen) => {
  await openApp(page)
  await page.evaluate(() => localStorage.setItem('settings', '{'))
  await page.reload()
  await page.getByText("Juxta couldn't open your data").waitFor()
  await captureScreen('start-error')
})

defineScreenshots('interrupted reply', async (page, captureScreen) => {
  await openApp(page)
  await startConversation(page, 'Single')
  await sendPrompt(page, PROMPTS.longList)
  await page.getByText('Line 30 of').waitFor()
  await page.reload()
  await page.getByText('Interrupted').waitFor()
  await captureScreen('chat-interrupted')
})

defineScreenshots('timeout', async (page, captureScreen) => {
  await page.clock.install()
  await openApp(page)
  await setTestKey(page, 'openai', TEST_KEYS.timeout)
  await startConversation(page, 'Single')
  await sendPrompt(page, PROMPTS.moons)
  await captureScreen('chat-waiting')
  await page.clock.fastForward('02:00')
  await page.getByText('Timed out').waitFor()
  await captureScreen('chat-timeout')
})

defineScreenshots('budget question', async (page, captureScreen) => {
  await openApp(page)
  await openTab(page, 'Settings')
  await clickButton(page, /^30-day budget/)
  await page.getByRole('textbox', { name: 'Budget in US dollars' }).fill('0.01')
  await clickButton(page, 'Save budget')
  await openTab(page, 'Chats')
  await startConversation(page, 'Compare')
  await sendPrompt(page, PROMPTS.moons)
  await page.getByText('This would pass your budget').waitFor()
  await captureScreen('budget-question')
})

defineScreenshots('every Markdown feature', async (page, captureScreen) => {
  await openApp(page)
  await clickButton(page, /^Explain Bayes/)
  const transcript = page.getByTestId('column-openai').getByTestId('transcript')
  await transcript.getByRole('img', { name: 'P(H)', exact: true }).locator('path').waitFor()
  for (const pageNumber of [1, 2, 3]) {
    await captureScreen(`markdown-${pageNumber}`)
    await transcript.evaluate((element) => element.scrollBy(0, element.clientHeight - 40))
  }
})

defineScreenshots('rotation', async (page, captureScreen) => {
  await openApp(page)
  await clickButton(page, /^Is it safe to keep a laptop/)
  const { width, height } = page.viewportSize()!
  await page.setViewportSize({ width: height, height: width })
  await captureScreen('compare-rotated')
})
