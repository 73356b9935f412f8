import type { ServerConfig } from '@dueleaf/domain';

import { serverConfigApi } from './serverConfigApi';
import { useAppSelector } from '../store/storeHooks';

/** Returns the last received configuration, or null before the first. */
export function useServerConfig(): ServerConfig | null {
  serverConfigApi.useGetServerConfigQuery();
  return useAppSelector((state) => state.cache.serverConfig);
}
