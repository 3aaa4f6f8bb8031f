import { Tabs } from 'expo-router/js-tabs'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import Settings2 from 'lucide-react-native/icons/settings-2'
import type { ReactElement } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Icon } from '@/components/ui/icon'
import { fontFamilies, typography } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

const TAB_BAR_HEIGHT = 56

const TABS = [
  { name: 'index', title: 'Chats', glyph: MessagesSquare },
  { name: 'usage', title: 'Usage', glyph: ChartColumn },
  { name: 'settings', title: 'Settings', glyph: Settings2 },
]

export function MainTabs(): ReactElement {
  const { colors } = useTheme()
  const { bottom } = useSafeAreaInsets()
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.secondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...typography.caption, fontFamily: fontFamilies.medium },
        tabBarStyle: {
          backgroundColor: colors.background,
          borderTopColor: colors.separator,
          elevation: 0,
          height: TAB_BAR_HEIGHT + bottom,
        },
      }}
    >
      {TABS.map(({ name, title, glyph }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon glyph={glyph} size={22} color={focused ? 'primary' : 'secondary'} />
            ),
          }}
        />
      ))}
    </Tabs>
  )
}
