import type { Page } from '@playwright/test'

import { clickButton, getButton, openApp } from '../support/app'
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
  await searchField.fill('work')
  await captureScreen('home-search')
  await searchField.fill('zeppelin')
  await captureScreen('home-search-empty')
  await clickButton(page, 'Clear search')

  await swipeRowLeft(page, /moons of Jupiter/)
  await captureScreen('home-swipe')
  await clickButton(page, 'Delete')
  await captureScreen('home-delete')
})
