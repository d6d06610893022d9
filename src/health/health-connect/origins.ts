import type { SourceRow } from '../sources'

const PHONE = { sourceId: 'android', sourceName: 'This phone' }

/** Health Connect gives only package names. */
const APP_NAMES = new Map([
  ['com.fitbit.FitbitMobile', 'Fitbit'],
  ['com.garmin.android.apps.connectmobile', 'Garmin Connect'],
  ['com.google.android.apps.fitness', 'Google Fit'],
  ['com.hevy', 'Hevy'],
  ['com.huami.watch.hmwatchmanager', 'Zepp'],
  ['com.nike.plusgps', 'Nike Run Club'],
  ['com.onepeloton.callisto', 'Peloton'],
  ['com.ouraring.oura', 'Oura'],
  ['com.sec.android.app.shealth', 'Samsung Health'],
  ['com.strava', 'Strava'],
  ['com.urbandroid.sleep', 'Sleep as Android'],
  ['com.whoop.android', 'WHOOP'],
  ['com.withings.wiscale2', 'Withings'],
  ['com.xiaomi.wearable', 'Mi Fitness'],
  ['fi.polar.polarflow', 'Polar Flow'],
])

/** The phone's own steps come under two package names, which are one source. */
export function sourceOf(origin: string): Required<SourceRow> {
  if (origin === PHONE.sourceId || origin.startsWith('com.android.healthconnect.phone.'))
    return PHONE
  return { sourceId: origin, sourceName: APP_NAMES.get(origin) ?? origin }
}

export function isIncluded(origin: string, excluded: readonly string[]): boolean {
  return !excluded.includes(sourceOf(origin).sourceId)
}
