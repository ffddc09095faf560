const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PACKAGE_NAME = 'com.google.android.datatransport.runtime';
const COMPONENTS = {
  service: ['backends.TransportBackendDiscovery', 'scheduling.jobscheduling.JobInfoSchedulerService'],
  receiver: ['scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
};

/** expo-camera bundles ML Kit, which sends usage logs to Google through these manifest components. */
module.exports = function withoutMlKitLogging(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const [tag, classNames] of Object.entries(COMPONENTS)) {
      const names = classNames.map((className) => `${PACKAGE_NAME}.${className}`);
      application[tag] = [
        ...(application[tag] ?? []).filter((element) => !names.includes(element.$['android:name'])),
        ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ];
    }
    return manifestConfig;
  });
};
