import { type ReactElement, useState } from 'react'
import { StyleSheet } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { FigureRow } from '@/components/ui/figure-row'
import { ProviderLogo } from '@/components/ui/provider-logo'
import { RowGroup } from '@/components/ui/row-group'
import { Sheet } from '@/components/ui/sheet'
import { Touchable } from '@/components/ui/touchable'
import { formatCost, sumCosts } from '@/domain/cost'
import type { ReplyEstimate } from '@/domain/cost-estimate'
import { listTokenTexts } from '@/domain/number-format'
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens'

/** The estimated cost of the whole turn. A tap breaks it down by column. */
export function EstimateButton({ estimates }: { estimates: ReplyEstimate[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  const totalText = formatCost(sumCosts(estimates))
  const hasUnknownPrice = estimates.some((estimate) => estimate.costNanoUsd === null)
  return (
    <>
      <Touchable
        aria-label={`Estimated cost ${totalText}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="figure" color="secondary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {totalText}
        </AppText>
      </Touchable>
      {isOpen && (
        <Sheet title="Estimated cost" onClose={() => setIsOpen(false)}>
          <RowGroup>
            {estimates.map((estimate) => (
              <FigureRow
                key={estimate.model.providerId}
                leading={<ProviderLogo providerId={estimate.model.providerId} />}
                label={estimate.model.displayName}
                description={listTokenTexts(estimate).join(' · ')}
                figure={formatCost(estimate)}
              />
            ))}
            {estimates.length > 1 && <FigureRow label="Total" figure={totalText} />}
          </RowGroup>
          <AppText variant="caption" color="secondary">
            Based on this prompt, the conversation so far and how long each model usually answers.
            {hasUnknownPrice && ' A model with no known price counts as 0.'}
          </AppText>
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xs },
})
