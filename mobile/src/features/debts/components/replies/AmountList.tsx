import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../shared/ui/AppText';
import { TextButton } from '../../../../shared/ui/controls/TextButton';
import { Column, Row } from '../../../../shared/ui/Stack';

const COLLAPSED_ROW_COUNT = 4;

interface AmountListProps {
  title: string;
  rows: { id: string; label: string; amount: string }[];
}

export function AmountList({ title, rows }: AmountListProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Column gap="xs">
      <AppText variant="label" color="warning">
        {title}
      </AppText>
      {visibleRows.map(({ id, label, amount }) => (
        <Row key={id} gap="md">
          <Column isFlexible>
            <AppText variant="small" numberOfLines={3}>
              {label}
            </AppText>
          </Column>
          <AppText variant="strongSmall">{amount}</AppText>
        </Row>
      ))}
      {visibleRows.length < rows.length && (
        <Row>
          <TextButton
            color="warning"
            label={t('debts.claim.showAll', { total: rows.length })}
            onPress={() => setIsExpanded(true)}
          />
        </Row>
      )}
    </Column>
  );
}
