import type { Page } from '@playwright/test'

import { TEST_KEYS } from '../../dev/fake-provider/test-keys'
import {
  clickButton,
  getButton,
  openApp,
  sendPrompt,
  setTestKey,
  startConversation,
} from '../support/app'
import { defineScreenshots } from '../support/screenshots'

async function swipeRowLeft(page: Page, name: RegExp) {
  const box = await getButton(page, name).boundingBox()
  if (!box) throw new Error(`no visible row is named ${name}`)
  await page.mouse.move(box.x + box.width - 30, box.y + box.height / 2)
  await page.mouse.down()
  await page.mouse.move(box.x + box.width - 180, box.y + box.height / 2, { steps: 10 })
  await page.mouse.up()
}

defineScreenshots('home', async (page, captureScreen) => {
  await openApp(page)
  await getButton(page, /moons of Jupiter/).waitFor()
  await captureScreen('home')

  await clickButton(page, 'New')
  await captureScreen('home-new-menu')
  await clickButton(page, 'Close')

  const searchField = page.getByRole('textbox', { name: 'Search' })
  await searchField.fill('expect')
  await captureScreen('home-search')
  await searchField.fill('zeppelin')
  await captureScreen('home-search-empty')
  await clickButton(page, 'Clear search')

  await swipeRowLeft(page, /moons of Jupiter/)
  // The swipe moves part of the row's text off screen, so the rest is no longer a run of its name.
  await captureScreen('home-swipe', 'label-content-name-mismatch')
  await clickButton(page, 'Delete')
  await captureScreen('home-delete')
})

defineScreenshots('home while streaming', async (page, captureScreen) => {
  await openApp(page)
  await setTestKey(page, 'xai', TEST_KEYS.timeout)
  await startConversation(page, 'Compare')
  await sendPrompt(page, 'Explain Bayes with a worked example')
  await getButton(page, 'Stop').first().waitFor()
  await clickButton(page, 'Back')
  await getButton(page, /, Streaming,/).waitFor()
  await captureScreen('home-streaming')
})
