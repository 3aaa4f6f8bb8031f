import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Banner } from '@/components/ui/banner'
import { TextButton } from '@/components/ui/text-button'
import { findModel, type ModelRef } from '@/domain/model'
import { useModels } from '@/hooks/use-models'
import { spacing } from '@/theme/tokens'

interface MissingModelBannerProps {
  model: ModelRef
  onChooseModel(): void
}

/** Shows only if the provider no longer lists `model`. */
export function MissingModelBanner({
  model,
  onChooseModel,
}: MissingModelBannerProps): ReactElement | null {
  if (findModel(useModels(), model)) return null
  return (
    <View style={styles.frame}>
      <Banner icon={TriangleAlert} text={`${model.modelId} is no longer available.`}>
        <TextButton label="Choose another" onPress={onChooseModel} />
      </Banner>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { paddingBottom: spacing.sm, paddingHorizontal: spacing.md },
})
