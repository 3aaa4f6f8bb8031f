import type { Page } from '@playwright/test'

import {
  clickButton,
  getButton,
  openApp,
  openTab,
  sendPrompt,
  startConversation,
} from '../support/app'
import { defineScreenshots } from '../support/screenshots'

async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name }).fill(text)
}

async function saveBudget(page: Page, amount: string) {
  await fillField(page, 'Budget in US dollars', amount)
  await clickButton(page, 'Save budget')
}

defineScreenshots('usage', async (page, captureScreen) => {
  await openApp(page)
  await openTab(page, 'Usage')
  await page.getByText('By provider and model').waitFor()
  await captureScreen('usage-7d')
  await page.getByRole('tab', { name: '24h' }).click()
  await captureScreen('usage-24h')
  await page.getByRole('tab', { name: '30d' }).click()
  await getButton(page, / – .*: \$/)
    .nth(28)
    .click()
  await captureScreen('usage-30d-bar')
  await page.getByRole('tab', { name: '7d' }).click()

  await clickButton(page, 'Budget')
  await saveBudget(page, '1,000')
  await captureScreen('budget-refused')
  await saveBudget(page, '0,05')
  await page.getByText(/in the last 30 days/).waitFor()
  await captureScreen('usage-budget')
  await page
    .getByText(/^Median cost/)
    .last()
    .scrollIntoViewIfNeeded()
  await captureScreen('usage-ranking')
})

defineScreenshots('usage with an unpriced model, over budget', async (page, captureScreen) => {
  await openApp(page)
  await openTab(page, 'Settings')
  await clickButton(page, 'Groq, Configured')
  await clickButton(page, /^Groq default model/)
  await page.getByRole('radio', { name: 'Compound Next' }).click()
  await openTab(page, 'Chats')
  await startConversation(page, 'Compare')
  await sendPrompt(page, 'Name three moons of Jupiter')
  await getButton(page, 'Stop').waitFor()
  await clickButton(page, 'Back')
  await openTab(page, 'Usage')
  await clickButton(page, 'Budget')
  await saveBudget(page, '0.01')
  await page.getByText(/had no known price/).waitFor()
  await captureScreen('usage-unpriced')
  await page.getByText('Your best answers').scrollIntoViewIfNeeded()
  await captureScreen('usage-subtotals')
})

defineScreenshots('pricing', async (page, captureScreen) => {
  await openApp(page)
  await openTab(page, 'Settings')
  await clickButton(page, 'Pricing')
  await clickButton(page, /^GPT-6.2 Sol, /)
  await fillField(page, 'Input price', '1,2,3')
  await clickButton(page, 'Save price')
  await captureScreen('price-refused')
  await fillField(page, 'Input price', '0,15')
  await clickButton(page, 'Save price')
  await getButton(page, 'Save price').waitFor({ state: 'hidden' })
  await captureScreen('pricing')
  await fillField(page, 'Search models', 'groq')
  await captureScreen('pricing-search')
  await fillField(page, 'Search models', 'zzz')
  await captureScreen('pricing-no-match')
})

defineScreenshots('usage and pricing of a fresh install', async (page, captureScreen) => {
  await openApp(page, 'empty')
  await openTab(page, 'Usage')
  await page.getByText('No usage in this period').waitFor()
  await captureScreen('usage-empty')
  await openTab(page, 'Settings')
  await clickButton(page, 'Pricing')
  await captureScreen('pricing-empty')
})
