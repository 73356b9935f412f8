const { PERMISSION_TEXTS } = require('./permissionTexts');

const {
  NSCameraUsageDescription: cameraPermission,
  NSContactsUsageDescription: contactsPermission,
  NSFaceIDUsageDescription: faceIDPermission,
  NSPhotoLibraryUsageDescription: photosPermission,
} = PERMISSION_TEXTS.en.ios;

const PERMISSION_PLUGINS = [
  [
    'expo-camera',
    {
      cameraPermission,
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  // The photo picker requests no permission, but the App Store requires `photosPermission` because
  // the Photos framework is linked.
  ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
  ['expo-contacts', { contactsPermission }],
  ['expo-local-authentication', { faceIDPermission }],
  ['expo-secure-store', { faceIDPermission }],
];

/** Android permissions that the project template or a library declares and the app does not use. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CONTACTS',
  'android.permission.WRITE_EXTERNAL_STORAGE',

  // Advertising and attribution, from Facebook's SDK.
  'android.permission.ACCESS_ADSERVICES_AD_ID',
  'android.permission.ACCESS_ADSERVICES_ATTRIBUTION',
  'android.permission.ACCESS_ADSERVICES_CUSTOM_AUDIENCE',
  'android.permission.ACCESS_ADSERVICES_TOPICS',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.google.android.gms.permission.AD_ID',

  // Remote push and launcher badges, from the dependencies of expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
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

module.exports = { BLOCKED_PERMISSIONS, PERMISSION_PLUGINS };
