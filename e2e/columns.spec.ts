import { expect, test } from '@playwright/test'

import { PROMPTS } from '../dev/fake-provider/scripted-answers'
import { openApp, sendPrompt, startConversation } from './support/app'

test('a tap on a tab shows that column with the text that arrived out of view', async ({
  page,
}) => {
  await openApp(page)
  await startConversation(page, 'Compare')
  await sendPrompt(page, PROMPTS.longList)
  await page.getByTestId('column-openai').getByText('Line 40 of').waitFor()

  await page.getByRole('tab', { name: 'xAI, Streaming' }).click()

  await expect(page.getByTestId('column-xai')).toBeInViewport({ ratio: 0.99 })
  await expect(page.getByTestId('column-xai').getByText('Line 20 of')).toBeAttached()
})

test('a comparison is still there after a reload', async ({ page }) => {
  await openApp(page, 'sample')
  await startConversation(page, 'Compare')
  await sendPrompt(page, PROMPTS.moons)
  await page.getByText('5 of 5 done').waitFor()
  await page.getByRole('button', { name: 'Send' }).waitFor()

  await page.reload()

  await expect(page.getByTestId('column-openai').getByText(/Three moons of Jupiter/)).toBeVisible()
})
