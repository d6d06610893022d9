import { requireNativeModule } from 'expo'
import { Linking, NativeModules } from 'react-native'

import { createHealthKitReader } from './healthkit/healthkit-reader'

import type { PlatformStore } from './health-reader'

export const platformStore: PlatformStore = {
  // The package's own export copies the module with Object.assign, which loses its methods on the New Architecture.
  reader: createHealthKitReader(NativeModules.AppleHealthKit, requireNativeModule('HealthAuthorization'), Date.now),
  canAskAgain: false,
  historyHint: 'If you share only the past 30 days, a Year leaves out earlier days and has no comparison.',
  accessDirections: 'In the Health app, tap your picture, then Apps under Privacy, then Workout Recap.',
  openAccessSettings: () => Linking.openURL('x-apple-health://'),
}
