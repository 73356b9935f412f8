import { getImportedDates } from '@dueleaf/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { useLocalTime } from '../../../../shared/time/useLocalTime';
import { AppText } from '../../../../shared/ui/AppText';
import { Badge } from '../../../../shared/ui/Badge';
import { CheckboxIcon } from '../../../../shared/ui/controls/CheckboxIcon';
import { ListRow } from '../../../../shared/ui/lists/ListRow';
import { RowText } from '../../../../shared/ui/lists/RowText';
import type { SelectionOverrides } from '../../hooks/useSelectionOverrides';
import type { ImportEntry } from '../../model/importEntries';

interface EntryRowProps extends ImportEntry {
  setSelected: SelectionOverrides['setSelected'];
}

export const EntryRow = memo(function EntryRow({
  id,
  row,
  debtor,
  isDuplicate,
  isSelected,
  setSelected,
}: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormatters();
  const { dueDate } = getImportedDates(row, useLocalTime().today);

  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => setSelected([id], !isSelected)}
    >
      <CheckboxIcon isChecked={isSelected} />
      <RowText
        title={debtor.name}
        subtitle={row.title}
        caption={t('debts.dueOn', { date: formatDay(dueDate) })}
      >
        <AppText variant="smallAmount" color={isSelected ? 'accentText' : 'secondaryText'}>
          {formatMoney(row.amountMinor, row.currency)}
        </AppText>
        {isDuplicate && <Badge tone="info" label={t('imports.review.duplicate')} />}
        {!debtor.existingDebtor && <Badge tone="neutral" label={t('imports.review.newDebtor')} />}
      </RowText>
    </ListRow>
  );
});
