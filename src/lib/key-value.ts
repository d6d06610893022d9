import { createMMKV } from 'react-native-mmkv'

const mmkv = createMMKV({ id: 'workout-recap' })

/** The app's only storage. It holds choices and notes, never health data. */
export const keyValue = {
  get: (key: string): string | undefined => mmkv.getString(key),
  set: (key: string, value: string): void => mmkv.set(key, value),
  delete: (key: string): void => void mmkv.remove(key),
  keys: (): string[] => mmkv.getAllKeys(),
}
