import type { Currency } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import { AppText } from '../../../shared/ui/AppText';
import { describeFieldChanges, type FieldChanges } from '../model/describeFieldChanges';

interface FieldChangeListProps {
  fieldChanges: FieldChanges;
  currency: Currency;
}

export function FieldChangeList({ fieldChanges, currency }: FieldChangeListProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();

  return describeFieldChanges(fieldChanges, { ...formatters, t, currency, debtors: {} }).map(
    (line) => (
      <AppText key={line} variant="subtitle">
        {line}
      </AppText>
    ),
  );
}
