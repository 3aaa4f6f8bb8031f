import { expect, type Page } from '@playwright/test'
import axe from 'axe-core'

/** Fails the test, without ending it, if axe finds a serious or critical WCAG A or AA violation. */
export async function scanAccessibility(
  page: Page,
  screenName: string,
  inapplicableRuleId?: string,
) {
  await page.evaluate(axe.source)
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] })",
  )
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .filter(({ id }) => id !== inapplicableRuleId)
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    )
  expect.soft(findings, `accessibility of ${screenName}`).toEqual([])
}
