import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'

import type { ColorName } from '@/theme/tokens'

import { IconButton } from './icon-button'
import { TextField } from './text-field'

interface SearchFieldProps {
  label: string
  value: string
  onChangeText(value: string): void
  surface?: ColorName
}

export function SearchField({
  label,
  value,
  onChangeText,
  surface,
}: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      placeholder={label}
      icon={Search}
      surface={surface}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            label="Clear search"
            icon={X}
            size={16}
            color="secondary"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  )
}
