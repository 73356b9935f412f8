import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { AppText } from '../../../../shared/ui/AppText';
import { Badge } from '../../../../shared/ui/Badge';
import { Card } from '../../../../shared/ui/Card';
import { LargeAmount } from '../../../../shared/ui/LargeAmount';
import { Column, Row } from '../../../../shared/ui/Stack';
import { type ImportEntry, summarizeImport } from '../../model/importEntries';

export function ImportSummaryCard({
  selectedEntries,
}: {
  selectedEntries: ImportEntry[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { sums, newDebtorCount, existingDebtorCount } = summarizeImport(selectedEntries);

  return (
    <Card>
      <Column gap="xs">
        <AppText variant="label" color="secondaryText">
          {t('imports.review.total')}
        </AppText>
        {sums.map(({ amountMinor, currency }) => (
          <LargeAmount
            key={currency}
            color="accentText"
            text={formatMoney(amountMinor, currency)}
          />
        ))}
        <Row isWrapping>
          {newDebtorCount > 0 && (
            <Badge
              tone="accent"
              icon="person-add-outline"
              label={t('imports.review.newDebtors', { count: newDebtorCount })}
            />
          )}
          {existingDebtorCount > 0 && (
            <Badge
              tone="neutral"
              icon="person-outline"
              label={t('imports.review.existingDebtors', { count: existingDebtorCount })}
            />
          )}
        </Row>
      </Column>
      <AppText variant="small" color="secondaryText">
        {t('imports.review.nothingSent')}
      </AppText>
    </Card>
  );
}
