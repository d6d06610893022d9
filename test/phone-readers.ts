import sumBy from 'lodash/sumBy'

import { createHealthConnectReader } from '@/health/health-connect/health-connect-reader'
import { createHealthKitReader } from '@/health/healthkit/healthkit-reader'

import { at, historyOf, LATER, recapFrom } from './builders'
import { HealthConnectStandIn } from './stand-ins/health-connect'
import { HealthKitStandIn } from './stand-ins/healthkit'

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
  const native = new HealthKitStandIn(records.sources ? records : historyOf(records), at(now))
  return phone(native, createHealthKitReader(native, () => at(now)), now)
}

export function android(records, now = LATER, settings = {}) {
  const native = Object.assign(new HealthConnectStandIn(records.sources ? records : historyOf(records), at(now)), settings)
  return phone(native, createHealthConnectReader(native.host), now)
}
