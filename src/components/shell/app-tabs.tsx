import { Tabs } from 'expo-router/js-tabs'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Icon } from '@/components/ui/icon'
import { acceptTap } from '@/lib/double-tap'
import { tapHaptic } from '@/lib/haptics'
import { TEXT_VARIANTS } from '@/theme/fonts'
import { TAB_BAR_HEIGHT } from '@/theme/metrics'
import { useColors } from '@/theme/scheme'

import type { ReactElement } from 'react'

const TABS = [
  { name: 'index', title: 'Recap', icon: 'chart-box' },
  { name: 'share', title: 'Share', icon: 'image' },
  { name: 'export', title: 'Export', icon: 'text-box' },
  { name: 'settings', title: 'Settings', icon: 'cog' },
] as const

export function AppTabs(): ReactElement {
  const colors = useColors()
  const { bottom } = useSafeAreaInsets()
  return (
    <Tabs
      screenListeners={{ tabPress: event => acceptTap() ? tapHaptic() : event.preventDefault() }}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TEXT_VARIANTS.fine,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            // Recap goes on reading behind the other tabs, so that it is ready on return.
            freezeOnBlur: name !== 'index',
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} tone={focused ? 'accent' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  )
}
