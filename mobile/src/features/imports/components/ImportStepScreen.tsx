import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepIndicator } from '../../../shared/ui/feedback/StepIndicator';
import { Header } from '../../../shared/ui/layout/Header';
import { Screen } from '../../../shared/ui/layout/Screen';

export const IMPORT_STEPS = ['source', 'columns', 'limit', 'review'] as const;
export type ImportStep = (typeof IMPORT_STEPS)[number];

/** Most imports skip `limit`, so the indicator counts it as a part of `review`. */
const INDICATOR_INDEXES: Record<ImportStep, number> = {
  source: 0,
  columns: 1,
  limit: 2,
  review: 2,
};

interface ImportStepScreenProps extends PropsWithChildren {
  step: ImportStep;
  footer: ReactNode;
}

export function ImportStepScreen({ step, footer, children }: ImportStepScreenProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen
      footer={footer}
      header={
        <Header title={t(`imports.steps.${step}`)}>
          <StepIndicator
            stepIndex={INDICATOR_INDEXES[step]}
            stepCount={INDICATOR_INDEXES.review + 1}
          />
        </Header>
      }
    >
      {children}
    </Screen>
  );
}
