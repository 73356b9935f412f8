import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/controls/Button';
import { Screen } from '../../../shared/ui/layout/Screen';
import { Logo } from '../../../shared/ui/Logo';
import { Column } from '../../../shared/ui/Stack';

interface LockScreenProps {
  /** While false, only the logo is shown. */
  isLocked: boolean;
  onUnlock: () => void;
}

export function LockScreen({ isLocked, onUnlock }: LockScreenProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen
        footer={
          isLocked && (
            <Button icon="lock-open-outline" label={t('lock.unlock')} onPress={onUnlock} />
          )
        }
      >
        <Column isFlexible gap="lg" style={styles.content}>
          <Logo size={96} />
          {isLocked && (
            <AppText variant="sectionTitle" role="heading">
              {t('lock.locked')}
            </AppText>
          )}
        </Column>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
