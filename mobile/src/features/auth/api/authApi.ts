import type { Session, SignInRequest, SignUpRequest } from '@dueleaf/domain';

import { baseApi } from '../../../shared/api/baseApi';

export const { useSignUpMutation, useSignInMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    signUp: build.mutation<Session, SignUpRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/email/signup', data }),
    }),
    signIn: build.mutation<Session, SignInRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/email/signin', data }),
    }),
  }),
});
