import { type Page, test } from '@playwright/test'

import { scanAccessibility } from './accessibility'

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 1180, height: 820 },
}

/** Longer than a sheet's animation. */
const SETTLE_MS = 600

type CaptureScreen = (name: string, inapplicableRuleId?: string) => Promise<void>

/**
 * Runs `scenario` at each size, light and dark. `captureScreen(name)` writes
 * `screenshots/<size>-<scheme>/<name>.png`. Select one variant with `--grep phone-light`. In the
 * `accessibility` project it scans the screen instead.
 */
export function defineScreenshots(
  title: string,
  scenario: (page: Page, captureScreen: CaptureScreen) => Promise<void>,
) {
  for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
    for (const colorScheme of ['light', 'dark'] as const) {
      const variant = `${sizeName}-${colorScheme}`
      test(`${title}: ${variant}`, async ({ page }) => {
        await page.setViewportSize(viewport)
        await page.emulateMedia({ colorScheme })
        await scenario(page, async (name, inapplicableRuleId) => {
          await page.waitForTimeout(SETTLE_MS)
          if (test.info().project.name === 'accessibility')
            await scanAccessibility(page, name, inapplicableRuleId)
          else await page.screenshot({ path: `screenshots/${variant}/${name}.png` })
        })
      })
    }
  }
}
