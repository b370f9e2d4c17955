const { AndroidConfig, withGradleProperties, withInfoPlist } = require('expo/config-plugins');

const REQUIRED_VARIABLES = [
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_PRIVACY_URL',
  'EXPO_PUBLIC_TERMS_URL',
  'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
  'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
  'GOOGLE_SERVICES_JSON',
];

/** Android caps AsyncStorage at 6 MB by default, which the offline copy of a large account exceeds. */
function withStorageLimit(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(modConfig.modResults, 'AsyncStorage_db_size_in_MB', '100');
    return modConfig;
  });
}

/** Throws only when a native project is generated, because EAS CLI reads this file before it loads any variable. */
function withPrebuildError(config, message) {
  function throwError() {
    throw new Error(message);
  }
  return withInfoPlist(withGradleProperties(config, throwError), throwError);
}

/** Adds to app.json what depends on the owner's accounts, and refuses to build an app that lacks a setting. */
module.exports = ({ config }) => {
  const { env } = process;
  const missingVariables = REQUIRED_VARIABLES.filter((name) => !env[name]);
  if (missingVariables.length > 0) {
    return withPrebuildError(config, `Missing ${missingVariables.join(', ')}: see .env.example`);
  }

  // Google's URL scheme is the iOS client id with its segments reversed.
  const iosUrlScheme = env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
  const plugins = [...config.plugins, ['@react-native-google-signin/google-signin', { iosUrlScheme }]];
  const android = { ...config.android, googleServicesFile: env.GOOGLE_SERVICES_JSON };
  return withStorageLimit({ ...config, android, plugins });
};
