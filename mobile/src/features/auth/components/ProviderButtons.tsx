import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GoogleLogo } from './GoogleLogo';
import { RADIUS } from '../../../shared/theme/metrics';
import { Button } from '../../../shared/ui/controls/Button';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { useProviderSignIn } from '../hooks/useProviderSignIn';

const LOGO_PROPS = {
  google: { logo: <GoogleLogo /> },
  facebook: { icon: 'logo-facebook' },
} as const;

export function ProviderButtons(): ReactNode {
  const { t } = useTranslation();
  const { providerNames, activeProviderName, errorMessage, signInWithProvider } =
    useProviderSignIn();

  return (
    <>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {providerNames.map((name) => (
        <Button
          key={name}
          variant="neutral"
          {...LOGO_PROPS[name]}
          label={t(`auth.continueWith.${name}`)}
          onPress={() => void signInWithProvider(name)}
          isLoading={activeProviderName === name}
          isDisabled={activeProviderName !== null}
          style={styles.button}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 56, borderRadius: RADIUS.capsule },
});
