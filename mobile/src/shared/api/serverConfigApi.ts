import { type ServerConfig, serverConfigSchema } from '@dueleaf/domain';

import { baseApi } from './baseApi';

export const serverConfigApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getServerConfig: build.query<ServerConfig, void>({
      query: () => ({
        url: '/config',
        responseSchema: serverConfigSchema.pick({ publicUrl: true }),
      }),
      providesTags: ['ServerData'],
    }),
  }),
});
