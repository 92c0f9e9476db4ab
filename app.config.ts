import type { ExpoConfig } from 'expo/config';
import type { ConfigPlugin } from 'expo/config-plugins';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

import { version } from './package.json';
import widgetText from './src/translations/en/widget.json';

const APPLICATION_ID = 'app.sunslot';

/** The template and the libraries request these, and the app uses none. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Remote push and install attribution
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badge counts
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const ANDROID_WIDGET = {
  description: widgetText.description,
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal',
  // Android's minimum. Each update lets an old reading turn stale.
  updatePeriodMillis: 30 * 60 * 1000,
};

/** The plugins below always enable remote push and Live Activities. */
const withoutUnusedIosCapabilities: ConfigPlugin = config =>
  withInfoPlist(
    withEntitlementsPlist(config, mod => {
      delete mod.modResults['aps-environment'];
      return mod;
    }),
    mod => {
      mod.modResults.NSSupportsLiveActivities = false;
      return mod;
    },
  );

const config: ExpoConfig = {
  name: 'Sunslot',
  slug: 'sunslot',
  scheme: 'sunslot',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-background.png',
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
  },
  plugins: [
    'expo-background-task',
    [
      'expo-notifications',
      { icon: './assets/notification.png', color: '#087A50' },
    ],
    // Also keeps the tokens out of Android's device-to-device transfer.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 120,
        backgroundColor: '#F3F6F5',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0D1317' },
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APPLICATION_ID}.widget`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        widgets: [
          {
            name: 'PlantWidget',
            displayName: widgetText.name,
            description: widgetText.description,
            ios: {
              supportedFamilies: ['systemSmall', 'systemMedium'],
              contentMarginsDisabled: true,
            },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            ...ANDROID_WIDGET,
            name: 'SmallPlantWidget',
            label: widgetText.name,
            minWidth: '110dp',
            targetCellWidth: 2,
            previewImage: './assets/widget-small.png',
          },
          {
            ...ANDROID_WIDGET,
            name: 'MediumPlantWidget',
            label: widgetText.name,
            minWidth: '250dp',
            targetCellWidth: 4,
            previewImage: './assets/widget-medium.png',
          },
        ],
      },
    ],
  ],
};

export default withoutUnusedIosCapabilities(config);
