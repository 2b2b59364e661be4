const { version } = require('./package.json');

const APP_ID = 'com.zeroward.app';
const PRIMARY_COLOR = '#7039E6';

const FACE_ID_PERMISSION_TEXTS = {
  en: 'Zeroward uses Face ID to keep your plan private.',
  es: 'Zeroward usa Face ID para mantener tu plan en privado.',
  fr: 'Zeroward utilise Face ID pour que votre plan reste privé.',
};

// Added by the badge library of expo-notifications. The app sets no badge count.
const BADGE_PERMISSIONS = [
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

const UNUSED_PERMISSIONS = [
  ...BADGE_PERMISSIONS,
  // Added by Expo's template and expo-file-system. Files go through the share sheet and the picker.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Added by expo-network, to read the IP address.
  'android.permission.ACCESS_WIFI_STATE',
  // Added by expo-application, to read the install referrer.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Added by Firebase Cloud Messaging, to receive remote notifications. Reminders are local.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
];

function describeCollectedData(dataType, { isLinkedToUser }) {
  return {
    NSPrivacyCollectedDataType: dataType,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
}

// `pod install` adds the libraries' required-reason APIs. The project's own native code uses none.
const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [
    describeCollectedData('NSPrivacyCollectedDataTypeEmailAddress', { isLinkedToUser: true }),
    describeCollectedData('NSPrivacyCollectedDataTypeUserID', { isLinkedToUser: true }),
    describeCollectedData('NSPrivacyCollectedDataTypePurchaseHistory', { isLinkedToUser: true }),
    describeCollectedData('NSPrivacyCollectedDataTypeOtherUserContent', { isLinkedToUser: true }),
    describeCollectedData('NSPrivacyCollectedDataTypeCrashData', { isLinkedToUser: false }),
  ],
};

const locales = Object.fromEntries(
  Object.entries(FACE_ID_PERMISSION_TEXTS).map(([language, text]) => [
    language,
    { ios: { NSFaceIDUsageDescription: text } },
  ]),
);

// The plugin uploads source maps during a release build, and fails the build without a Sentry project.
const sentryPlugins = process.env.SENTRY_PROJECT
  ? [
      [
        '@sentry/react-native/expo',
        { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
      ],
    ]
  : [];

module.exports = {
  name: 'Zeroward',
  slug: 'zeroward',
  version,
  scheme: 'zeroward',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: PRIMARY_COLOR,
  locales,
  ios: { bundleIdentifier: APP_ID, buildNumber: '1', privacyManifests },
  android: {
    package: APP_ID,
    versionCode: 1,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      // Android reads only the alpha channel of a themed icon.
      monochromeImage: './assets/adaptive-icon-foreground.png',
    },
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  plugins: [
    // Without the scene life cycle, an SDK 57 app built with Xcode 27 crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION_TEXTS.en }],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION_TEXTS.en }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: '#341478',
        dark: { backgroundColor: '#0F071A' },
      },
    ],
    ['./plugins/withAndroidAccentColor', { light: PRIMARY_COLOR, dark: '#B197FC' }],
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 100 }],
    './plugins/withHiddenRecentsPreview',
    ...sentryPlugins,
  ],
};
