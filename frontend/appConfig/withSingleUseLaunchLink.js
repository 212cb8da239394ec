const { withMainActivity } = require('expo/config-plugins');

const SUPER_ON_CREATE = 'super.onCreate(null)';
const CLEAR_REPEATED_LINK =
  'if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) intent.data = null';

/** Returns the Kotlin `source` of MainActivity with CLEAR_REPEATED_LINK in its onCreate. */
function insertLinkClearing(source) {
  if (source.includes(CLEAR_REPEATED_LINK)) return source;
  if (!source.includes(SUPER_ON_CREATE)) {
    throw new Error(`MainActivity must contain "${SUPER_ON_CREATE}"`);
  }
  return source.replace(SUPER_ON_CREATE, `${CLEAR_REPEATED_LINK}\n    ${SUPER_ON_CREATE}`);
}

/**
 * Config plugin. Android recreates a killed activity with the intent that first started it,
 * which would reopen a used invitation.
 */
function withSingleUseLaunchLink(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = insertLinkClearing(modConfig.modResults.contents);
    return modConfig;
  });
}

module.exports = { withSingleUseLaunchLink };
