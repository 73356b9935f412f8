import { FREE_OPEN_DEBT_LIMIT } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { SPACING } from '../../../shared/theme/metrics';
import { AppText } from '../../../shared/ui/AppText';
import { Header } from '../../../shared/ui/layout/Header';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { Logo } from '../../../shared/ui/Logo';
import { Column } from '../../../shared/ui/Stack';
import { PaywallFooter } from '../components/PaywallFooter';
import { PlanComparison } from '../components/PlanComparison';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const { reason, nextEditorParams } = route.params;

  function leavePaywall(): void {
    // The lender may have gone back while the purchase was in progress.
    if (!navigation.isFocused()) {
      return;
    }
    if (nextEditorParams) {
      navigation.replace('DebtEditor', nextEditorParams);
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen header={<Header />} footer={<PaywallFooter onUpgraded={leavePaywall} />}>
      <ScrollContent>
        <Column gap="sm" style={styles.introduction}>
          <Logo size={72} />
          <AppText variant="display" role="heading" isCentered>
            {t('plans.title')}
          </AppText>
          <AppText color="secondaryText" isCentered>
            {t(`plans.reasons.${reason}`, { limit: FREE_OPEN_DEBT_LIMIT })}
          </AppText>
        </Column>
        <PlanComparison />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
