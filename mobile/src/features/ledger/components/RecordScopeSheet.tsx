import type { Debt } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import { joinDetails } from '../../../shared/text/joinDetails';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/lists/ListRow';
import { RowText } from '../../../shared/ui/lists/RowText';
import { SearchableList } from '../../../shared/ui/lists/SearchableList';
import { BottomSheet } from '../../../shared/ui/overlays/BottomSheet';
import type { OverlayState } from '../../../shared/ui/overlays/Overlay';

interface RecordScopeSheetProps extends OverlayState {
  debts: Debt[];
  /** `debtId` is undefined for all debts. */
  onSelect: (debtId?: string) => void;
}

function getTitle(debt: Debt): string {
  return debt.title;
}

export function RecordScopeSheet({ debts, onSelect, ...sheet }: RecordScopeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormatters();

  function selectScope(debtId?: string): void {
    sheet.onClose();
    onSelect(debtId);
  }

  return (
    <BottomSheet {...sheet} hasFixedHeight title={t('debtors.record.title')}>
      <SearchableList
        searchLabel={t('debtors.record.search')}
        items={debts}
        getSearchText={getTitle}
        header={
          <ListRow onPress={() => selectScope()}>
            <IconTile icon="documents-outline" />
            <RowText title={t('debtors.record.allDebts')} caption={t('debtors.record.content')} />
          </ListRow>
        }
        renderRow={(debt) => (
          <ListRow onPress={() => selectScope(debt.id)}>
            <IconTile icon="document-text-outline" tone="neutral" />
            <RowText
              title={debt.title}
              subtitle={joinDetails([
                formatMoney(debt.amountMinor, debt.currency),
                formatDay(debt.loanDate ?? debt.startDate),
              ])}
            />
          </ListRow>
        )}
      />
    </BottomSheet>
  );
}
