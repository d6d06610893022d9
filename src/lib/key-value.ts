import once from 'lodash/once'
import { createMMKV } from 'react-native-mmkv'

/** Opened on first use, where a failure can be caught. */
const mmkv = once(() => createMMKV({ id: 'workout-recap' }))

/** The app's only storage. It holds choices and notes, never health data. */
export const keyValue = {
  get: (key: string): string | undefined => mmkv().getString(key),
  set: (key: string, value: string): void => mmkv().set(key, value),
  delete: (key: string): void => void mmkv().remove(key),
  keys: (): string[] => mmkv().getAllKeys(),
}
