import type { TextStyle } from 'react-native'

import type { ProviderId } from '@/domain/provider'

const lightColors = {
  card: '#ffffff',
  background: '#f5f5f5',
  /** In the dark theme, `background` would not stand out from the dimmed screen behind it. */
  sheet: '#f5f5f5',
  fill: '#ebebeb',
  separator: 'rgba(0, 0, 0, 0.08)',
  primary: '#262626',
  secondary: '#666666',
  disabled: '#a3a3a3',
  /** Text and icons on a `primary` surface. */
  inverse: '#ffffff',
  highlight: '#fde68a',
  success: '#047857',
  info: '#2563eb',
  warning: '#b45309',
  danger: '#c81e1e',
}

export type ColorName = keyof typeof lightColors

export interface Theme {
  isDark: boolean
  colors: Record<ColorName, string>
  providerColors: Record<ProviderId, string>
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  providerColors: {
    openai: '#0d9488',
    anthropic: '#c96442',
    google: '#3b82f6',
    xai: '#525252',
    groq: '#db2777',
  },
}

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    card: '#1a1a1a',
    background: '#0f0f0f',
    sheet: '#1a1a1a',
    fill: '#2a2a2a',
    separator: 'rgba(255, 255, 255, 0.08)',
    primary: '#f5f5f5',
    secondary: '#a3a3a3',
    disabled: '#525252',
    inverse: '#1a1a1a',
    highlight: '#5c4410',
    success: '#34d399',
    info: '#60a5fa',
    warning: '#fbbf24',
    danger: '#f87171',
  },
  providerColors: {
    openai: '#2dd4bf',
    anthropic: '#e8906f',
    google: '#60a5fa',
    xai: '#d4d4d4',
    groq: '#f472b6',
  },
}

/** Each weight and style is its own family, because Android ignores `fontWeight` on loaded fonts. */
export const fontFamilies = {
  regular: 'Geist_400Regular',
  italic: 'Geist_400Regular_Italic',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
  semiboldItalic: 'Geist_600SemiBold_Italic',
  mono: 'GeistMono_400Regular',
} as const

export const typography = {
  display: { fontFamily: fontFamilies.semibold, fontSize: 38, lineHeight: 46, letterSpacing: -1 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  section: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  answer: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 23 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  compact: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: fontFamilies.mono, fontSize: 13, lineHeight: 20 },
  figure: { fontFamily: fontFamilies.mono, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export const radius = { sm: 6, md: 10, lg: 12, xl: 16, full: 999 } as const

export const MIN_TOUCH_SIZE = 44
export const MAX_READING_WIDTH = 672
/** Caps text in bars that cannot scroll. Content text scales without a limit. */
export const MAX_CHROME_FONT_SCALE = 1.4
export const SPRING = { stiffness: 600, damping: 40, mass: 1 } as const
