import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  // expo-screen-capture registers a callback at start, which throws without it on Android 14+.
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CONTACTS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

/** A build phase of expo-dev-client removes LocalNetwork from release builds. */
const IOS_PERMISSIONS = ['Camera', 'Contacts', 'FaceID', 'LocalNetwork', 'PhotoLibrary'];

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Dueleaf/Info.plist';

/** Expo's scene delegate forwards each opened URL to these app delegate subscribers. */
const IOS_URL_SUBSCRIBERS = [
  'FacebookAppDelegate',
  'GoogleSignInAppDelegate',
  'LinkingAppDelegateSubscriber',
];

type Expectation = [file: string, pattern: RegExp];

const COMMON_EXPECTATIONS: Expectation[] = [
  [MANIFEST_PATH, /<data android:scheme="dueleaf"\/>/],
  [MANIFEST_PATH, /<receiver android:name="\.widget\.BalanceWidget"/],
  ['android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml', /<monochrome /],
  ['android/app/src/main/res/values/styles.xml', /"colorAccent">@color\/accent</],
  [INFO_PLIST_PATH, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>dueleaf</],
  [INFO_PLIST_PATH, /UIApplicationSceneManifest<\/key>.*<string>EXExpoAppSceneDelegate</s],
  ['ios/Dueleaf/AppDelegate.swift', /AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/],
  [INFO_PLIST_PATH, /BGTaskSchedulerPermittedIdentifiers/],
  ['ios/Dueleaf/Supporting/de.lproj/InfoPlist.strings', /NSFaceIDUsageDescription = /],
  ['ios/Dueleaf/Supporting/es.lproj/InfoPlist.strings', /NSFaceIDUsageDescription = /],
  ['ios/ExpoWidgetsTarget/index.swift', /BalanceWidget\(\)/],
  ['ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements', /group\.app\.dueleaf\.mobile/],
  ['ios/Dueleaf/Dueleaf.entitlements', /group\.app\.dueleaf\.mobile/],
];

interface BuildVariant {
  environment: Record<string, string>;
  expectations: Expectation[];
}

const WITHOUT_PROVIDERS: BuildVariant = {
  environment: {
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: '',
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '',
    EXPO_PUBLIC_FACEBOOK_APP_ID: '',
    EXPO_PUBLIC_FACEBOOK_CLIENT_TOKEN: '',
  },
  expectations: [['ios/Podfile', /exclude: \['react-native-fbsdk-next'\]/]],
};

const WITH_PROVIDERS: BuildVariant = {
  environment: {
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
    EXPO_PUBLIC_FACEBOOK_APP_ID: '1234',
    EXPO_PUBLIC_FACEBOOK_CLIENT_TOKEN: 'abcd',
    EXPO_PUBLIC_GOOGLE_PLATFORMS: 'android,ios',
    EXPO_PUBLIC_FACEBOOK_PLATFORMS: 'android,ios',
  },
  expectations: [
    [MANIFEST_PATH, /AutoLogAppEventsEnabled" android:value="false"/],
    [MANIFEST_PATH, /AdvertiserIDCollectionEnabled" android:value="false"/],
    [INFO_PLIST_PATH, /FacebookAutoLogAppEventsEnabled<\/key>\s*<false/],
    [INFO_PLIST_PATH, /FacebookAdvertiserIDCollectionEnabled<\/key>\s*<false/],
    [INFO_PLIST_PATH, /<string>fb1234</],
    [INFO_PLIST_PATH, /<string>com\.googleusercontent\.apps\.1-ios</],
  ],
};

const WITH_ANDROID_PROVIDERS: BuildVariant = {
  environment: {
    ...WITH_PROVIDERS.environment,
    EXPO_PUBLIC_GOOGLE_PLATFORMS: 'android',
    EXPO_PUBLIC_FACEBOOK_PLATFORMS: 'android',
  },
  expectations: [
    [MANIFEST_PATH, /com\.facebook\.sdk\.ApplicationId/],
    ...WITHOUT_PROVIDERS.expectations,
  ],
};

function runCommand(directory: string, command: string, environment = {}): string {
  const env = { ...process.env, CI: '1', ...environment };
  return execFileSync('npx', command.split(' '), { cwd: directory, env, encoding: 'utf8' });
}

function listMatches(file: string, pattern: RegExp): string[] {
  return Array.from(readFileSync(file, 'utf8').matchAll(pattern), (match) => match[1] ?? '');
}

function listAndroidLibraries(directory: string): string[] {
  const { modules } = JSON.parse(
    runCommand(directory, 'expo-modules-autolinking resolve --platform android --json'),
  ) as { modules: { projects?: { sourceDir: string }[] }[] };
  const { dependencies } = JSON.parse(
    runCommand(directory, 'expo-modules-autolinking react-native-config --platform android --json'),
  ) as { dependencies: Record<string, { platforms: { android: { sourceDir: string } } }> };

  return [
    ...modules.flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ].map((library) => library.sourceDir);
}

/**
 * Returns the permissions in the manifests of the app and its npm libraries. Manifests of Maven
 * dependencies are excluded, because resolving them requires Gradle.
 */
function listAndroidPermissions(directory: string): string[] {
  const appManifest = path.join(directory, MANIFEST_PATH);
  const libraryManifests = listAndroidLibraries(directory)
    .map((library) => path.join(library, 'src/main/AndroidManifest.xml'))
    .filter((manifest) => existsSync(manifest));

  const declaredPermissions = [appManifest, ...libraryManifests].flatMap((manifest) =>
    listMatches(manifest, /<uses-permission[^>]*android:name="([^"]+)"/g),
  );
  const removedPermissions = listMatches(
    appManifest,
    /android:name="([^"]+)"[^>]*tools:node="remove"/g,
  );
  return [...new Set(declaredPermissions)]
    .filter((name) => !removedPermissions.includes(name))
    .sort();
}

function checkProject(directory: string, { environment, expectations }: BuildVariant): void {
  runCommand(directory, 'expo prebuild --no-install --clean', environment);

  for (const [file, pattern] of [...COMMON_EXPECTATIONS, ...expectations]) {
    const filePath = path.join(directory, file);
    assert.match(readFileSync(filePath, 'utf8'), pattern, `${filePath} does not match ${pattern}`);
  }
  assert.deepEqual(listAndroidPermissions(directory), ANDROID_PERMISSIONS);
  assert.deepEqual(
    listMatches(path.join(directory, INFO_PLIST_PATH), /<key>NS(\w+)UsageDescription</g),
    IOS_PERMISSIONS,
  );
  assert.deepEqual(
    listMatches(path.join(directory, 'ios/Dueleaf/Dueleaf.entitlements'), /<key>(.+)<\/key>/g),
    ['com.apple.security.application-groups'],
  );

  rmSync(path.join(directory, 'android'), { recursive: true });
  rmSync(path.join(directory, 'ios'), { recursive: true });
}

function checkUrlSubscribers(directory: string): void {
  const { modules } = JSON.parse(
    runCommand(directory, 'expo-modules-autolinking resolve --platform apple --json'),
  ) as { modules: { appDelegateSubscribers: string[] }[] };
  const subscribers = modules.flatMap((module) => module.appDelegateSubscribers);

  for (const name of IOS_URL_SUBSCRIBERS) {
    assert(subscribers.includes(name), `${directory} does not link the subscriber ${name}`);
  }
}

checkUrlSubscribers('mobile');
checkProject('mobile', WITHOUT_PROVIDERS);
checkProject('mobile', WITH_PROVIDERS);
checkProject('mobile', WITH_ANDROID_PROVIDERS);
checkProject('dev/mobile', WITHOUT_PROVIDERS);
console.log('The native projects have the expected widgets, scheme and permissions');
