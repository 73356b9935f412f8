import { registerRootComponent } from 'expo';

import { createApp } from './src/app/createApp';
import { createNativeServices } from './src/native/createNativeServices';

const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof apiUrl !== 'string') {
  throw new Error(
    "EXPO_PUBLIC_API_URL was not set at build time. Set it to the server's PUBLIC_URL.",
  );
}

registerRootComponent(createApp(createNativeServices(apiUrl)));
