const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

function createKotlinMembers(privacyUrl) {
  return `  override fun onNewIntent(intent: android.content.Intent) {
    convertPrivacyIntent(intent)
    super.onNewIntent(intent)
  }

  private fun convertPrivacyIntent(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${privacyUrl}")
    }
  }`;
}

/** Throws when no line of `src` matches `anchor`. A second prebuild replaces the same `tag`. */
function insertKotlin(src, options) {
  return CodeGenerator.mergeContents({ src, comment: '//', ...options }).contents;
}

/**
 * Opens the privacy notice from the link in Health Connect's permission sheet, as Google Play
 * requires. That link's intent has no URL, so the activity converts it to the app's deep link.
 */
module.exports = function withHealthPrivacyLink(config) {
  return withMainActivity(config, (activityConfig) => {
    const { modResults } = activityConfig;
    modResults.contents = insertKotlin(modResults.contents, {
      tag: 'health-privacy-launch',
      anchor: /super\.onCreate\(/,
      offset: 0,
      newSrc: '    convertPrivacyIntent(intent)',
    });
    modResults.contents = insertKotlin(modResults.contents, {
      tag: 'health-privacy-members',
      anchor: /^class MainActivity/,
      offset: 1,
      newSrc: createKotlinMembers(`${config.scheme}://privacy`),
    });
    return activityConfig;
  });
};
