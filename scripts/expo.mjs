// Expo's command line, kept from calling home.
import { spawnSync } from 'node:child_process'
import { createRequire } from 'node:module'

const { status } = spawnSync(
  process.execPath,
  [createRequire(import.meta.url).resolve('expo/bin/cli'), ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
)
process.exit(status ?? 1)
