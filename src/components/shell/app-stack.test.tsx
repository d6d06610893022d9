import { launchApp } from '@test/phone-app'
import { screen } from 'expo-router/testing-library'
import uniq from 'lodash/uniq'
import { StyleSheet, useColorScheme } from 'react-native'
import { ScreenStack } from 'react-native-screens'

import { SCHEME_COLORS } from '@/theme/palette'

it.each(['light', 'dark'])('paints the navigators in the app\'s own %s colours', async (scheme) => {
  useColorScheme.mockReturnValue(scheme)
  await launchApp()
  const colors = SCHEME_COLORS[scheme]
  const grounds = screen.UNSAFE_getAllByType(ScreenStack).map(stack => stack.props.nativeContainerStyle.backgroundColor)
  expect(grounds).toEqual([colors.page])
  const painted = screen.UNSAFE_root.findAll(node => typeof node.type === 'string')
    .map(node => StyleSheet.flatten(node.props.style)?.backgroundColor)
  expect(uniq(painted).filter(color => /^(?:#|rgb)/.test(color) && !Object.values(colors).includes(color))).toEqual([])
})
