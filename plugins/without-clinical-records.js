const { withEntitlementsPlist } = require('expo/config-plugins')

const CLINICAL_RECORDS = 'com.apple.developer.healthkit.access'

/**
 * Removes an entitlement that react-native-health always writes, and that has made signing fail. Mods run in reverse,
 * so this is listed before that library's plugin.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = config => withEntitlementsPlist(config, (mod) => {
  if (!(CLINICAL_RECORDS in mod.modResults))
    throw new Error(`The entitlements have no ${CLINICAL_RECORDS} to remove`)
  delete mod.modResults[CLINICAL_RECORDS]
  return mod
})
