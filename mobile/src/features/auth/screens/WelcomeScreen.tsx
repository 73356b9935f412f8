import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { useOpenPrivacyPage } from '../../../shared/navigation/useOpenPrivacyPage';
import { LanguageChips } from '../../../shared/preferences/LanguageChips';
import { SPACING } from '../../../shared/theme/metrics';
import { AppText } from '../../../shared/ui/AppText';
import { TextButton } from '../../../shared/ui/controls/TextButton';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { useIsNarrowScreen } from '../../../shared/ui/layout/useIsNarrowScreen';
import { Logo } from '../../../shared/ui/Logo';
import { Column, Row } from '../../../shared/ui/Stack';
import { FooterLink } from '../components/FooterLink';
import { GradientButton } from '../components/GradientButton';
import { ProviderButtons } from '../components/ProviderButtons';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const openPrivacyPage = useOpenPrivacyPage();

  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        <Row isWrapping style={styles.topRow}>
          <TextButton label={t('common.privacy')} color="text" onPress={openPrivacyPage} />
          <LanguageChips isCompact />
        </Row>
        <Column gap="md" style={styles.introduction}>
          <Logo size={useIsNarrowScreen() ? 72 : 96} />
          <AppText variant="display" role="heading">
            {t('common.appName')}
          </AppText>
          <AppText color="secondaryText" isCentered>
            {t('auth.tagline')}
          </AppText>
        </Column>
        <ProviderButtons />
        <GradientButton
          icon="mail-outline"
          label={t('auth.continueWith.email')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <FooterLink
          question={t('auth.hasAccount')}
          label={t('auth.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.xl },
  topRow: { justifyContent: 'space-between', rowGap: 0 },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.lg,
  },
});
