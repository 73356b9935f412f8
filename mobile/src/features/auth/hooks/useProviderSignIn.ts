import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureMessage } from '../../../shared/api/failureMessages';
import { useServerConfig } from '../../../shared/api/useServerConfig';
import { useLocale } from '../../../shared/i18n/useLocale';
import type { ProviderCredential, ProviderName } from '../../../shared/services/IdentityProvider';
import { useServices } from '../../../shared/services/useServices';
import { signedIn } from '../../../shared/session/sessionSlice';
import { useAppDispatch } from '../../../shared/store/storeHooks';
import { useSignInWithProviderMutation } from '../api/authApi';
import { inferProfile } from '../model/inferProfile';

const PROVIDER_NAMES: readonly ProviderName[] = ['google', 'facebook'];

interface ProviderSignIn {
  /** The providers for which both this build and the server are configured. */
  providerNames: ProviderName[];
  activeProviderName: ProviderName | null;
  errorMessage: string | null;
  signInWithProvider: (name: ProviderName) => Promise<void>;
}

export function useProviderSignIn(): ProviderSignIn {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { identityProviders, deviceRegion } = useServices();
  const serverProviders = useServerConfig()?.providers;
  const profile = inferProfile(deviceRegion, useLocale());
  const [postCredential] = useSignInWithProviderMutation();
  const [activeProviderName, setActiveProviderName] = useState<ProviderName | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function exchangeCredential(
    name: ProviderName,
    credential: ProviderCredential,
  ): Promise<void> {
    const { data: session, error } = await postCredential({ name, ...credential, ...profile });
    if (session) {
      dispatch(signedIn(session));
    } else {
      setErrorMessage(getFailureMessage(error.code, t));
    }
  }

  async function signInWithProvider(name: ProviderName): Promise<void> {
    setActiveProviderName(name);
    setErrorMessage(null);
    try {
      const credential = await identityProviders[name]?.requestCredential();
      if (credential) {
        await exchangeCredential(name, credential);
      }
    } catch {
      setErrorMessage(t('auth.providerFailed'));
    } finally {
      setActiveProviderName(null);
    }
  }

  return {
    providerNames: PROVIDER_NAMES.filter(
      (name) => identityProviders[name] && serverProviders?.[name],
    ),
    activeProviderName,
    errorMessage,
    signInWithProvider,
  };
}
