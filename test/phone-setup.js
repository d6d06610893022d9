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

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) { this.uri = parts.join('/') }
    get exists() { return globalThis.recorder.files.has(this.uri) }
    write(content, { encoding }) { globalThis.recorder.files.set(this.uri, Buffer.from(content, encoding).toString()) }
    delete() { globalThis.recorder.files.delete(this.uri) }
  },
}))

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }))
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }))
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }))
jest.mock('expo-clipboard', () => ({ setStringAsync: async text => globalThis.recorder.copied.push(text) > 0 }))
jest.mock('@/health/platform-store', () => ({ platformStore: { accessDirections: 'Look in Settings.', openAccessSettings: jest.fn(async () => {}) } }))
