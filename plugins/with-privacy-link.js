const { withMainActivity } = require('expo/config-plugins')

const ON_CREATE = /( *)override fun onCreate\(.*\{\n/

/**
 * @param {string} link
 * @returns {string} Kotlin members for MainActivity.
 */
function privacyMembers(link) {
  return `  // Health Connect opens the privacy policy with its own actions, and React Native forwards only ACTION_VIEW.
  private fun asPrivacyLink(intent: android.content.Intent): android.content.Intent =
    when (intent.action) {
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE", "android.intent.action.VIEW_PERMISSION_USAGE" ->
        intent.setAction(android.content.Intent.ACTION_VIEW).setData(android.net.Uri.parse("${link}"))
      else -> intent
    }

  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(asPrivacyLink(intent))
  }

`
}

/**
 * Makes the privacy link in Health Connect open the app's privacy screen.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = config => withMainActivity(config, (mod) => {
  const { contents } = mod.modResults
  if (contents.includes('asPrivacyLink'))
    return mod
  if (!ON_CREATE.test(contents))
    throw new Error('MainActivity has no onCreate to add the privacy link to')
  mod.modResults.contents = contents.replace(ON_CREATE, (opening, indent) =>
    `${privacyMembers(`${config.scheme}://privacy`)}${opening}${indent}  intent = asPrivacyLink(intent)\n`)
  return mod
})
