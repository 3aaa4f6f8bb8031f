import type { Page } from '@playwright/test'

/** Makes every later SQL statement of the page fail, or never answer, until the page reloads. */
export async function breakDatabase(page: Page, fault: 'fail' | 'stall') {
  await page.evaluate((selectedFault) => {
    const { postMessage } = Worker.prototype
    Worker.prototype.postMessage = function (message: { data: object }) {
      if (selectedFault === 'stall') return
      postMessage.call(this, { ...message, data: { ...message.data, source: 'NOT SQL' } })
    }
  }, fault)
}
