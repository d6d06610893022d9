import { reloadAppAsync } from 'expo'

/** Hermes keeps the time zone that it started in, and React Native never resets it, so a new zone takes a new engine. */
export function adoptSystemZone(): Promise<void> {
  return reloadAppAsync('The time zone changed')
}
