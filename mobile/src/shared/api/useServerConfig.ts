import type { ServerConfig } from '@dueleaf/domain';

import { serverConfigApi } from './serverConfigApi';
import { useAppSelector } from '../store/storeHooks';

const RETRY_INTERVAL_MS = 5000;

/** Returns the last received configuration, or null before the first. */
export function useServerConfig(): ServerConfig | null {
  const serverConfig = useAppSelector((state) => state.cache.serverConfig);
  serverConfigApi.useGetServerConfigQuery(undefined, {
    pollingInterval: serverConfig ? 0 : RETRY_INTERVAL_MS,
  });
  return serverConfig;
}
