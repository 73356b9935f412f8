import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/controls/Button';
import { Screen } from '../../../shared/ui/layout/Screen';
import { Logo } from '../../../shared/ui/Logo';
import { Column } from '../../../shared/ui/Stack';
import { useLockState } from '../hooks/useLockState';

function leaveApp(): boolean {
  BackHandler.exitApp();
  return true;
}

/** Covers its children while the app is locked. They stay mounted, so an open form is kept. */
export function LockLayout({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { isLocked, isCovered, requestUnlock } = useLockState();

  // Android's back button must not navigate the screens behind the cover.
  useEffect(() => {
    if (isLocked) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', leaveApp);
      return () => subscription.remove();
    }
  }, [isLocked]);

  return (
    <>
      <Column isFlexible collapsable={false} aria-hidden={isCovered}>
        {children}
      </Column>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <Screen
            footer={
              isLocked && (
                <Button icon="lock-open-outline" label={t('lock.unlock')} onPress={requestUnlock} />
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
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
