const { withAppBuildGradle, withGradleProperties } = require('expo/config-plugins')

/** The template's ruleset forbids R8 to optimise, which Google Play asks for. */
const RULESET = /getDefaultProguardFile\("proguard-android(?:-optimize)?\.txt"\)/
/** A release's lint runs out of the template's 512 MB of metaspace. */
const MEMORY = '-Xmx4096m -XX:MaxMetaspaceSize=1024m'

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withOptimisingRuleset(config) {
  return withAppBuildGradle(config, (mod) => {
    const { contents } = mod.modResults
    if (!RULESET.test(contents))
      throw new Error('app/build.gradle has no default ProGuard file to replace')
    mod.modResults.contents = contents.replace(RULESET, 'getDefaultProguardFile("proguard-android-optimize.txt")')
    return mod
  })
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withMoreMemory(config) {
  return withGradleProperties(config, (mod) => {
    const property = mod.modResults.find(item => item.type === 'property' && item.key === 'org.gradle.jvmargs')
    if (property?.type !== 'property')
      throw new Error('gradle.properties has no org.gradle.jvmargs to replace')
    property.value = MEMORY
    return mod
  })
}

/**
 * What a shrunk Android release needs from Gradle, and expo-build-properties cannot set.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = config => withMoreMemory(withOptimisingRuleset(config))
