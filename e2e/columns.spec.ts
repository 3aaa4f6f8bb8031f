import { expect, test } from '@playwright/test'

import { PROMPTS } from '../dev/fake-provider/scripted-answers'
import { clickButton, openApp, sendPrompt, startConversation } from './support/app'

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

test('an answer that ended out of view waits at its start', async ({ page }) => {
  await openApp(page)
  await clickButton(page, /^Is it safe to keep a laptop/)
  await sendPrompt(page, PROMPTS.bayes)
  const column = page.getByTestId('column-groq')
  await column.getByText('Before you trust a result').waitFor()

  await page.getByRole('tab', { name: 'Groq, Done' }).click()

  await expect(column.getByRole('heading', { name: 'Bayes’ theorem' })).toBeInViewport({
    ratio: 0.9,
  })
  await expect(column.getByText('A worked example', { exact: true })).toBeInViewport()
})
