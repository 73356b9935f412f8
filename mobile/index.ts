import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createApp } from './src/app/createApp';
import { refreshInBackground } from './src/app/refreshInBackground';
import { defineBackgroundTask } from './src/native/backgroundTask';
import { createNativeServices } from './src/native/createNativeServices';
import { readApiUrl } from './src/native/readApiUrl';

const apiUrl = readApiUrl();
if (!apiUrl) {
  throw new Error(
    "EXPO_PUBLIC_API_URL was not set at build time. Set it to the server's PUBLIC_URL.",
  );
}

const services = createNativeServices(apiUrl);

void preventAutoHideAsync();
defineBackgroundTask(() => refreshInBackground(services));
registerRootComponent(createApp(services));
