const { AndroidConfig, withAndroidManifest, withAndroidStyles } = require('expo/config-plugins');

const { Manifest, Styles } = AndroidConfig;

const WATCH_FEATURE = 'android.hardware.type.watch';

function addWatchDeclarations(androidManifest) {
  const { manifest } = androidManifest;
  const otherFeatures = (manifest['uses-feature'] ?? []).filter(({ $ }) => $['android:name'] !== WATCH_FEATURE);
  manifest['uses-feature'] = [...otherFeatures, { $: { 'android:name': WATCH_FEATURE } }];
  // Not standalone, because pairing needs the phone app.
  const application = Manifest.getMainApplicationOrThrow(androidManifest);
  Manifest.addMetaDataItemToMainApplication(application, 'com.google.android.wearable.standalone', 'false');
  return androidManifest;
}

/** The template's phone theme lacks Wear OS's black window and its swipe-to-dismiss gesture. */
function addWatchTheme(styles) {
  const items = { 'android:windowBackground': '@android:color/black', 'android:windowSwipeToDismiss': 'true' };
  return Object.entries(items).reduce(
    (xml, [name, value]) =>
      Styles.assignStylesValue(xml, { add: true, parent: Styles.getAppThemeGroup(), name, value }),
    styles,
  );
}

module.exports = function withWearOs(config) {
  const watchConfig = withAndroidManifest(config, (mod) => ({
    ...mod,
    modResults: addWatchDeclarations(mod.modResults),
  }));
  return withAndroidStyles(watchConfig, (mod) => ({ ...mod, modResults: addWatchTheme(mod.modResults) }));
};
