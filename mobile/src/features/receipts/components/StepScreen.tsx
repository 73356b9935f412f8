import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepIndicator } from '../../../shared/ui/feedback/StepIndicator';
import { Header } from '../../../shared/ui/layout/Header';
import { Screen } from '../../../shared/ui/layout/Screen';
import { RECEIPT_STEPS, type ReceiptStep } from '../hooks/useReceiptFlow';

interface StepScreenProps extends PropsWithChildren {
  step: ReceiptStep;
  footer?: ReactNode;
}

export function StepScreen({ step, footer, children }: StepScreenProps): ReactNode {
  const { t } = useTranslation();
  const stepIndex = RECEIPT_STEPS.indexOf(step);

  return (
    <Screen
      footer={footer}
      header={
        <Header title={t(`receipts.steps.${step}`)}>
          <StepIndicator stepIndex={stepIndex} stepCount={RECEIPT_STEPS.length} />
        </Header>
      }
    >
      {children}
    </Screen>
  );
}
