import { readFileSync } from 'node:fs'

import { BUNDLED_PRICES_RELEASE } from './bundled-release'

// After an upgrade, take the date from `npm view @pydantic/genai-prices time`.
test('dates the installed version of @pydantic/genai-prices', () => {
  const manifest = readFileSync('node_modules/@pydantic/genai-prices/package.json', 'utf8')

  expect(BUNDLED_PRICES_RELEASE.version).toBe(JSON.parse(manifest).version)
})
