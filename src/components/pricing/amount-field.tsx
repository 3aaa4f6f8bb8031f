import DollarSign from 'lucide-react-native/icons/dollar-sign'
import type { ReactElement } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { TextField } from '@/components/ui/text-field'
import { spacing } from '@/theme/tokens'

import type { AmountInput } from './use-amount-input'

interface AmountFieldProps {
  label: string
  input: AmountInput
  onSubmit(): void
  style?: StyleProp<ViewStyle>
}

/** A labelled field for US dollars, for use in a sheet. */
export function AmountField({ label, input, onSubmit, style }: AmountFieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="compact" font="medium">
        {label}
      </AppText>
      <TextField
        label={label}
        icon={DollarSign}
        surface="card"
        inputMode="decimal"
        selectTextOnFocus
        value={input.text}
        errorText={input.errorText}
        onChangeText={input.changeText}
        onSubmitEditing={onSubmit}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
})
