import { Linking } from 'react-native'
import * as healthConnect from 'react-native-health-connect'

import { firstGrant } from '@/lib/first-grant'

import { createHealthConnectReader } from './health-connect/health-connect-reader'

import type { PlatformStore } from './health-reader'

export const platformStore: PlatformStore = {
  reader: createHealthConnectReader({ api: healthConnect, firstGrant, now: Date.now }),
  canAskAgain: true,
  syncHint: 'To see workouts here, your fitness app must be set to sync with Health Connect.',
  accessDirections: 'In Health Connect, tap App permissions, then Workout Recap. Past data is under Additional access.',
  // Opening the settings of a Health Connect that is not there would end the app.
  openAccessSettings: async ({ store }) => store === 'available'
    ? healthConnect.openHealthConnectSettings()
    : Linking.openURL('market://details?id=com.google.android.apps.healthdata'),
}
