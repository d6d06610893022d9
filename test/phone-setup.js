// Puts stand-ins under the app's native edges. They live on `globalThis`, so they outlast a simulated restart.
globalThis.stored = new Map()
globalThis.recorder = { files: new Map(), shared: [], copied: [] }

jest.mock('react-native-mmkv', () => ({
  createMMKV: () => ({
    getString: key => globalThis.stored.get(key),
    set: (key, value) => void globalThis.stored.set(key, value),
    remove: key => globalThis.stored.delete(key),
    getAllKeys: () => [...globalThis.stored.keys()],
  }),
}))

jest.mock('expo-file-system', () => {
  class File {
    constructor(folder, name) {
      Object.assign(this, { name, uri: `${folder.uri}/${name}` })
    }

    write(content, { encoding }) {
      globalThis.recorder.files.set(this.name, Buffer.from(content, encoding).toString())
    }

    delete() {
      globalThis.recorder.files.delete(this.name)
    }
  }
  const cache = {
    uri: 'file:///cache',
    list: () => Array.from(globalThis.recorder.files.keys(), name => new File(cache, name)),
  }
  return { File, Paths: { cache } }
})

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'))
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(() => [{ uses24hourClock: true }]) }))
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Error: 'error' },
  AndroidHaptics: { Clock_Tick: 'clock-tick' },
  selectionAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}))
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }))
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }))
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }))
jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async text => globalThis.recorder.copied.push(text) > 0),
}))
jest.mock('@/health/platform-store', () => ({
  platformStore: { accessDirections: 'Look in Settings.', openAccessSettings: jest.fn(async () => {}) },
}))
