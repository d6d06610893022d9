import { version } from './package.json'

import type { ExpoConfig } from 'expo/config'

const APP_ID = 'app.workoutrecap'
/** Both stores need a higher one with each upload. */
const BUILD_NUMBER = 1
/** Whether R8 shrinks an Android release. Google Play can restrict an app that is not shrunk. */
const SHRINK_RELEASE = true
const BRAND_BLUE = '#2563EB'
const HEALTH_READS = ['EXERCISE', 'STEPS', 'ACTIVE_CALORIES_BURNED', 'DISTANCE', 'SLEEP', 'HEALTH_DATA_HISTORY']

const config: ExpoConfig = {
  name: 'Workout Recap',
  slug: 'workout-recap',
  scheme: 'workoutrecap',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',

  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    // Without this key, iOS leaves Save Image out of the share sheet or ends the app on it.
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: 'Workout Recap adds a card to your photos when you choose Save Image.',
    },
  },

  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './src/assets/icon-foreground.png',
      monochromeImage: './src/assets/icon-foreground.png',
      backgroundColor: BRAND_BLUE,
    },
    permissions: HEALTH_READS.map(type => `android.permission.health.READ_${type}`),
    // Expo's template and expo-file-system ask for these, and the app has no use for them.
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      name => `android.permission.${name}`,
    ),
  },

  web: { output: 'single', favicon: './src/assets/icon.png' },

  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './src/assets/icon-foreground.png',
        imageWidth: 220,
        backgroundColor: BRAND_BLUE,
        dark: { backgroundColor: '#09090B' },
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          minSdkVersion: 26,
          enableMinifyInReleaseBuilds: SHRINK_RELEASE,
          enableShrinkResourcesInReleaseBuilds: SHRINK_RELEASE,
          // Expo finds this class by its name, and its own rules keep only the members.
          extraProguardRules: '-keep class expo.modules.ExpoModulesPackageList',
        },
        // A build from Xcode 27 ends at launch without the scene lifecycle.
        ios: { enableSceneSupport: true },
      },
    ],
    './plugins/without-clinical-records',
    [
      'react-native-health',
      {
        healthSharePermission:
          'Workout Recap reads your workouts, steps, active energy, distance and sleep '
          + 'to calculate recaps on this phone. It sends them nowhere.',
        // The App Store rejects an upload without this key, even from an app that only reads.
        healthUpdatePermission: 'Workout Recap never writes to Health and never asks to.',
      },
    ],
    'react-native-health-connect',
    './plugins/with-offline-release',
    './plugins/with-privacy-link',
    './plugins/with-release-gradle',
  ],

  experiments: { typedRoutes: true, reactCompiler: true },
}

export default config
