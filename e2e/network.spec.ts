import { expect, test } from '@playwright/test'

import { PROVIDER_IDS } from '@/domain/provider'

import { PROVIDER_APIS } from '../test/support/provider-server'
import { encodeStream } from '../test/support/wire-formats'
import {
  clickButton,
  getButton,
  openApp,
  openTab,
  sendPrompt,
  setTestKey,
  startConversation,
} from './support/app'

const ANSWER = `![A moon](https://images.example/io.png) <img src="https://images.example/raw.png">

$$x^2$$

\`\`\`python
print("Io")
\`\`\``

test("the app contacts no host but the five providers'", async ({ page, baseURL }) => {
  // Every request that would leave the machine is answered or aborted here.
  const contactedHosts = new Set<string>()
  await page.context().route(
    (url) => url.origin !== baseURL,
    (route) => {
      const { host } = new URL(route.request().url())
      contactedHosts.add(host)
      const providerId = PROVIDER_IDS.find((id) => PROVIDER_APIS[id].host === host)
      if (!providerId) return route.abort()
      const body = encodeStream(providerId, {
        deltas: [ANSWER],
        inputTokens: 10,
        outputTokens: 20,
      }).join('')
      return route.fulfill({ body, headers: { 'access-control-allow-origin': '*' } })
    },
  )
  await openApp(page)
  for (const providerId of PROVIDER_IDS) await setTestKey(page, providerId, 'sk-intercepted')

  await startConversation(page, 'Compare')
  await sendPrompt(page, 'Show me a moon')
  await page.getByText('5 of 5 done').waitFor()
  await clickButton(page, 'Synthesise')
  await getButton(page, 'Export PDF').waitFor()
  await Promise.all([page.waitForEvent('download'), clickButton(page, 'Export PDF')])
  await clickButton(page, 'Close synthesis')
  await clickButton(page, 'Back')
  await openTab(page, 'Usage')
  await openTab(page, 'Settings')
  await clickButton(page, /^Pricing/)
  await page.getByText('GPT-6 Luna').waitFor()

  expect(contactedHosts).toEqual(new Set(PROVIDER_IDS.map((id) => PROVIDER_APIS[id].host)))
})
