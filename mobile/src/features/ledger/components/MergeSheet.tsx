import type { Debtor } from '@dueleaf/domain';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { selectDebtors } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Avatar } from '../../../shared/ui/Avatar';
import { ListRow } from '../../../shared/ui/lists/ListRow';
import { RowText } from '../../../shared/ui/lists/RowText';
import { SearchableList } from '../../../shared/ui/lists/SearchableList';
import { BottomSheet } from '../../../shared/ui/overlays/BottomSheet';
import type { OverlayState } from '../../../shared/ui/overlays/Overlay';
import { useMergeDebtors } from '../../debtors/hooks/useMergeDebtors';
import { formatMainAddress } from '../../debtors/model/formatMainAddress';
import { getDebtorSearchText } from '../../debtors/model/getDebtorSearchText';

/** Asks which other debtor to merge into `debtor`. */
export function MergeSheet({ debtor, ...sheet }: OverlayState & { debtor: Debtor }): ReactNode {
  const { t } = useTranslation();
  const debtors = useAppSelector(selectDebtors);
  const mergeDebtors = useMergeDebtors(debtor);
  const otherDebtors = useMemo(
    () => debtors.filter(({ id }) => id !== debtor.id),
    [debtors, debtor.id],
  );

  function selectSource(sourceDebtorId: string): void {
    sheet.onClose();
    mergeDebtors(sourceDebtorId);
  }

  return (
    <BottomSheet {...sheet} hasFixedHeight title={t('debtors.merge.choose')}>
      <SearchableList
        searchLabel={t('debtors.search')}
        items={otherDebtors}
        getSearchText={getDebtorSearchText}
        renderRow={(source) => (
          <ListRow onPress={() => selectSource(source.id)}>
            <Avatar name={source.name} size={40} />
            <RowText
              title={source.name}
              subtitle={formatMainAddress(source) ?? t('debtors.noAddress')}
            />
          </ListRow>
        )}
      />
    </BottomSheet>
  );
}
