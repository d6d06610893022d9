import { FakeHealthReader } from './fake/fake-health-reader'
import { previewHistory } from './fake/preview-history'

import type { PlatformStore } from './health-reader'

declare global {
  interface Window {
    /** For setting `faults` from a test or the console. */
    previewHealthReader?: FakeHealthReader
  }
}

const reader = new FakeHealthReader(previewHistory.history, () => Date.now())
if (previewHistory.problem)
  reader.faults = () => ({ outcome: 'throw' })
window.previewHealthReader = reader

export const platformStore: PlatformStore = {
  reader,
  canAskAgain: false,
  accessDirections: 'On a phone, access is set in the Health app or in Health Connect.',
  openAccessSettings: () => Promise.reject(new Error('A browser has no health settings')),
}
