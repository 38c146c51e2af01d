const GOOGLE_CLIENT_ID_RULE = {
  pattern: /^[\w-]+\.apps\.googleusercontent\.com$/,
  description: 'an OAuth client id that ends in .apps.googleusercontent.com',
};
const RULES_BY_NAME = {
  API_URL: {pattern: /^https:\/\/\S*[^\s/]$/, description: 'an https:// URL without a trailing slash'},
  GOOGLE_WEB_CLIENT_ID: GOOGLE_CLIENT_ID_RULE,
  GOOGLE_IOS_CLIENT_ID: GOOGLE_CLIENT_ID_RULE,
};

/**
 * Throws unless `environment` holds every setting that a release bundle embeds. The .env file is not consulted, so a
 * development value cannot reach a release.
 *
 * @param {Record<string, string | undefined>} environment
 */
function assertReleaseSettings(environment) {
  const problems = Object.entries(RULES_BY_NAME)
    .filter(([name, rule]) => !rule.pattern.test(environment[name] ?? ''))
    .map(([name, rule]) => `- ${name} must be ${rule.description}, but is ${environment[name] || 'not set'}`);

  if (problems.length > 0) {
    throw new Error(
      ['A release build needs these environment variables (see docs/release.md):', ...problems].join('\n'),
    );
  }
}

module.exports = {assertReleaseSettings, SETTING_NAMES: Object.keys(RULES_BY_NAME)};
