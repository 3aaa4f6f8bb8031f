import { useMutation } from '@tanstack/react-query'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { AmountField } from '@/components/pricing/amount-field'
import { useAmountInput } from '@/components/pricing/use-amount-input'
import { AppText } from '@/components/ui/app-text'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Sheet, useCloseSheet } from '@/components/ui/sheet'
import type { PriceEntry, TokenPrice } from '@/domain/cost'
import { describeError } from '@/domain/error-description'
import type { ModelInfo } from '@/domain/model'
import { parsePrice } from '@/domain/usd-amount'
import { useServices } from '@/hooks/use-services'
import { resetUserPrice, saveUserPrice } from '@/services/pricing/user-prices'
import { spacing } from '@/theme/tokens'

export interface PricedModel {
  model: ModelInfo
  price: PriceEntry | null
}

function PriceForm({ model, price }: PricedModel): ReactElement {
  const services = useServices()
  const closeSheet = useCloseSheet()
  const inputPrice = useAmountInput(price?.inputPerMTok, parsePrice)
  const outputPrice = useAmountInput(price?.outputPerMTok, parsePrice)
  const { mutate, error } = useMutation({
    mutationFn: (newPrice: TokenPrice | null) =>
      newPrice ? saveUserPrice(services, model, newPrice) : resetUserPrice(services, model),
    onSuccess: () => closeSheet(),
  })

  function submitPrice(): void {
    const inputPerMTok = inputPrice.validateAmount()
    const outputPerMTok = outputPrice.validateAmount()
    if (inputPerMTok === null || outputPerMTok === null) return
    // Saving an unchanged bundled price would drop its cached and long-context rates.
    if (inputPerMTok === price?.inputPerMTok && outputPerMTok === price.outputPerMTok) closeSheet()
    else mutate({ inputPerMTok, outputPerMTok })
  }

  return (
    <>
      <AppText variant="compact" color="secondary">
        US dollars per 1M tokens. Your price applies to new answers only.
      </AppText>
      <View style={styles.fields}>
        <AmountField
          label="Input price"
          input={inputPrice}
          onSubmit={submitPrice}
          style={styles.field}
        />
        <AmountField
          label="Output price"
          input={outputPrice}
          onSubmit={submitPrice}
          style={styles.field}
        />
      </View>
      {error && <Banner icon={TriangleAlert} text={describeError(error)} />}
      <Button label="Save price" size="large" onPress={submitPrice} />
      {price?.source === 'user' && (
        <Button label="Reset price" size="large" variant="secondary" onPress={() => mutate(null)} />
      )}
    </>
  )
}

interface PriceSheetProps extends PricedModel {
  onClose(): void
}

export function PriceSheet({ model, price, onClose }: PriceSheetProps): ReactElement {
  return (
    <Sheet title={model.displayName} onClose={onClose}>
      <PriceForm model={model} price={price} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  // Side by side, so that both fields and Save fit above the keyboard of a small phone.
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
})
