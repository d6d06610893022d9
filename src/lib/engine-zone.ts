import { reloadAppAsync } from 'expo'

/** Hermes keeps the time zone that it started in, so a new zone takes a new engine. */
export function adoptSystemZone(): Promise<void> {
  return reloadAppAsync('The time zone changed')
}
