import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import { Header } from '../../../shared/ui/layout/Header';
import { Screen } from '../../../shared/ui/layout/Screen';
import { Row } from '../../../shared/ui/Stack';
import { RECEIPT_STEPS, type ReceiptStep } from '../hooks/useReceiptFlow';

interface StepScreenProps extends PropsWithChildren {
  step: ReceiptStep;
  footer?: ReactNode;
}

export function StepScreen({ step, footer, children }: StepScreenProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const stepIndex = RECEIPT_STEPS.indexOf(step);

  return (
    <Screen
      footer={footer}
      header={
        <Header title={t(`receipts.steps.${step}`)}>
          <Row
            gap="xs"
            accessible
            role="progressbar"
            aria-label={t('receipts.stepCount', {
              number: stepIndex + 1,
              total: RECEIPT_STEPS.length,
            })}
          >
            {RECEIPT_STEPS.map((name, index) => (
              <View
                key={name}
                style={[
                  styles.segment,
                  { backgroundColor: index <= stepIndex ? palette.accent : palette.outline },
                ]}
              />
            ))}
          </Row>
        </Header>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segment: { width: SPACING.lg, height: 6, borderRadius: RADIUS.capsule },
});
