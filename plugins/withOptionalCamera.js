const { withAndroidManifest } = require('expo/config-plugins');

const FEATURE_NAMES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/** The camera permission implies these features, and Play hides an app from devices without them. */
module.exports = function withOptionalCamera(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const features = manifest['uses-feature'] ?? [];
    manifest['uses-feature'] = [
      ...features.filter(({ $ }) => !FEATURE_NAMES.includes($['android:name'])),
      ...FEATURE_NAMES.map((name) => ({
        $: { 'android:name': name, 'android:required': 'false' },
      })),
    ];
    return modConfig;
  });
};
