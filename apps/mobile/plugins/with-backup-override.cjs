const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Makes the app's `android:allowBackup="false"` override its libraries' value. Without this the
 * manifest merge fails, because TAndroidLame, a dependency of react-native-compressor, sets `true`.
 */
module.exports = function withBackupOverride(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.$['tools:replace'] = 'android:allowBackup';
    return manifestConfig;
  });
};
