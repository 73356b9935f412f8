import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Placeholder } from '../../shared/ui/feedback/Placeholder';
import { Screen } from '../../shared/ui/layout/Screen';
import { ScrollContent } from '../../shared/ui/layout/ScrollContent';

interface FailureScreenProps {
  cause: 'crash' | 'storage' | 'session';
  onRetry: () => void;
  onSignInAgain?: () => void;
}

export function FailureScreen({ cause, onRetry, onSignInAgain }: FailureScreenProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        <Placeholder
          icon="alert-outline"
          title={t(`common.failure.${cause}.title`)}
          message={t(`common.failure.${cause}.message`)}
          action={{ label: t('common.tryAgain'), onPress: onRetry }}
          secondaryAction={
            onSignInAgain && { label: t('auth.signInAgain'), onPress: onSignInAgain }
          }
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
