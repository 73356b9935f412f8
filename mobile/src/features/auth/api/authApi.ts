import type {
  ConfirmResetRequest,
  Profile,
  Session,
  SignInRequest,
  SignUpRequest,
} from '@dueleaf/domain';

import { baseApi } from '../../../shared/api/baseApi';
import type { ProviderCredential, ProviderName } from '../../../shared/services/IdentityProvider';

type ProviderSignInRequest = { name: ProviderName } & ProviderCredential & Partial<Profile>;

export const {
  useSignUpMutation,
  useSignInMutation,
  useSignInWithProviderMutation,
  useRequestPasswordResetMutation,
  useConfirmPasswordResetMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    signUp: build.mutation<Session, SignUpRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/email/signup', data }),
    }),
    signIn: build.mutation<Session, SignInRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/email/signin', data }),
    }),
    signInWithProvider: build.mutation<Session, ProviderSignInRequest>({
      query: ({ name, ...data }) => ({ method: 'POST', url: `/auth/${name}`, data }),
    }),
    requestPasswordReset: build.mutation<unknown, { email: string }>({
      query: (data) => ({ method: 'POST', url: '/auth/email/reset', data }),
    }),
    confirmPasswordReset: build.mutation<unknown, ConfirmResetRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/email/reset/confirm', data }),
    }),
  }),
});
