const { mkdir, writeFile } = require('node:fs/promises')
const path = require('node:path')

const { withDangerousMod } = require('expo/config-plugins')

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`

/**
 * Takes INTERNET out of every Android release build. `blockedPermissions` would take it from the
 * development client too, which needs it to load the bundle.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = config => withDangerousMod(config, ['android', async (mod) => {
  const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/release')
  await mkdir(folder, { recursive: true })
  await writeFile(path.join(folder, 'AndroidManifest.xml'), RELEASE_MANIFEST)
  return mod
}])
