import type { Page } from '@playwright/test'

import type { ProviderId } from '@/domain/provider'

const FIRST_BUNDLE_TIMEOUT_MS = 200_000

/** Opens Home of an install with test keys and sample conversations, or of a fresh one. */
export async function openApp(page: Page, installId: 'sample' | 'empty' = 'sample') {
  // Without Metro's sockets, an edit during a run does not reload the page.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined)
  await page.addInitScript((id) => localStorage.setItem('dev.requestedInstallId', id), installId)
  await page.goto('/', { timeout: FIRST_BUNDLE_TIMEOUT_MS })
  await page.getByRole('tab', { name: 'Chats' }).waitFor({ timeout: FIRST_BUNDLE_TIMEOUT_MS })
}

/** Replaces a configured provider's key, to select a failure of the fake adapter. */
export async function setTestKey(page: Page, providerId: ProviderId, apiKey: string) {
  await page.evaluate(([name, value]) => localStorage.setItem(name, value), [
    `apikey.${providerId}`,
    apiKey,
  ] as const)
}

/** Screens below the top of the stack stay in the page, hidden. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true })
}

export async function clickButton(page: Page, name: string | RegExp) {
  await getButton(page, name).first().click()
}

export async function openTab(page: Page, name: 'Chats' | 'Usage' | 'Settings') {
  await page.getByRole('tab', { name }).click()
}

export async function startConversation(page: Page, mode: 'Single' | 'Compare') {
  await clickButton(page, 'New')
  await clickButton(page, new RegExp(`^New ${mode},`))
}

export async function sendPrompt(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Prompt' }).fill(text)
  await clickButton(page, 'Send')
}

export async function waitForReplies(page: Page) {
  await getButton(page, 'Stop').waitFor()
  await getButton(page, 'Stop').waitFor({ state: 'hidden', timeout: 90_000 })
}
