import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepIndicator } from '../../../shared/ui/feedback/StepIndicator';
import { Header } from '../../../shared/ui/layout/Header';
import { Screen } from '../../../shared/ui/layout/Screen';
import type { SplitStepName } from '../model/splitState';

/** `capture` is optional, so it has no number. */
const NUMBERED_STEPS: SplitStepName[] = ['split', 'review'];

interface StepScreenProps extends PropsWithChildren {
  step: SplitStepName;
  footer?: ReactNode;
}

export function StepScreen({ step, footer, children }: StepScreenProps): ReactNode {
  const { t } = useTranslation();
  const stepIndex = NUMBERED_STEPS.indexOf(step);

  return (
    <Screen
      footer={footer}
      header={
        <Header title={t(`splits.steps.${step}`)}>
          {stepIndex >= 0 && (
            <StepIndicator stepIndex={stepIndex} stepCount={NUMBERED_STEPS.length} />
          )}
        </Header>
      }
    >
      {children}
    </Screen>
  );
}
