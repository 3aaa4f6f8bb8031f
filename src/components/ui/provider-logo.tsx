import claudeLogo from '@lobehub/icons-static-png/light/claude.png'
import geminiLogo from '@lobehub/icons-static-png/light/gemini.png'
import grokLogo from '@lobehub/icons-static-png/light/grok.png'
import groqLogo from '@lobehub/icons-static-png/light/groq.png'
import openaiLogo from '@lobehub/icons-static-png/light/openai.png'
import type { ReactElement } from 'react'
import { Image, StyleSheet, View } from 'react-native'

import type { ProviderId } from '@/domain/provider'
import { useTheme } from '@/theme/use-theme'

const LOGOS: Record<ProviderId, number> = {
  openai: openaiLogo,
  anthropic: claudeLogo,
  google: geminiLogo,
  xai: grokLogo,
  groq: groqLogo,
}

/** 13% opacity, as the alpha digits of a hexadecimal colour. */
const TILE_ALPHA = '21'

interface ProviderLogoProps {
  providerId: ProviderId
  size?: number
  hasTile?: boolean
}

/** Decorative: the control or text beside it names the provider. */
export function ProviderLogo({
  providerId,
  size = 26,
  hasTile = true,
}: ProviderLogoProps): ReactElement {
  const color = useTheme().providerColors[providerId]
  const glyphSize = hasTile ? Math.round(size * 0.62) : size
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { borderRadius: size * 0.28, height: size, width: size },
        hasTile && { backgroundColor: color + TILE_ALPHA },
      ]}
    >
      <Image
        source={LOGOS[providerId]}
        tintColor={color}
        resizeMethod="resize"
        style={{ height: glyphSize, width: glyphSize }}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
})
