import sumBy from 'lodash/sumBy'

import { createHealthConnectReader } from '@/health/health-connect/health-connect-reader'
import { createHealthKitReader } from '@/health/healthkit/healthkit-reader'
import { NO_GUARD } from '@/health/read-guard'

import { at, historyOf, LATER, recapFrom } from './builders'
import { HealthConnectStandIn } from './stand-ins/health-connect'
import { HealthKitStandIn } from './stand-ins/healthkit'

/** The context of a read of its own, for calling a reader's method directly. */
export function newRead() {
  return { ...NO_GUARD }
}

function historyFrom(records) {
  return records.sources ? records : historyOf(records)
}

function phone(native, reader, now) {
  return {
    native,
    reader,
    recap: ask => recapFrom(reader, { now, ...ask }),
    calls: name => native.calls.filter(call => call.name === name),
    /** The calls and records since this was last asked. */
    takeCost() {
      const calls = native.calls.splice(0)
      return { calls: calls.length, records: sumBy(calls, call => call.records ?? 0) }
    },
  }
}

export function iphone(records, now = LATER) {
  const native = new HealthKitStandIn(historyFrom(records), at(now))
  return phone(native, createHealthKitReader(native, native, () => at(now)), now)
}

export function android(records, now = LATER, settings = {}) {
  const native = Object.assign(new HealthConnectStandIn(historyFrom(records), at(now)), settings)
  return phone(native, createHealthConnectReader(native.host), now)
}

/** Takes what `denseHistory` gives, which is slow to build and can be shared. */
export function denseAndroid({ history, stream, now }) {
  const phone = android(history, now)
  phone.native.records.Distance = stream
  return phone
}
