import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectAccount } from '../../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { filterBySearch } from '../../../../shared/text/search';
import { IconTile } from '../../../../shared/ui/IconTile';
import { ListRow } from '../../../../shared/ui/lists/ListRow';
import { RowText } from '../../../../shared/ui/lists/RowText';
import { type DebtGroup, selectDebtGroups } from '../../../debts/model/debtGroups';

const MAX_ROW_COUNT = 3;

interface EarlierSplitsProps {
  query: string;
  onSelect: (debtorIds: string[]) => void;
}

function getGroupTitle(group: DebtGroup): string {
  return group.title;
}

/** Lists the newest groups whose title matches `query`. */
export function EarlierSplits({ query, onSelect }: EarlierSplitsProps): ReactNode {
  const { t } = useTranslation();
  const groups = useAppSelector(selectDebtGroups);
  const debtors = useAppSelector((state) => selectAccount(state).debtors);

  return filterBySearch(groups, query, getGroupTitle)
    .map((group) => ({ ...group, debts: group.debts.filter((debt) => debt.debtorId in debtors) }))
    .filter(({ debts }) => debts.length > 0)
    .slice(0, MAX_ROW_COUNT)
    .map(({ batchId, title, debts }) => (
      <ListRow key={batchId} onPress={() => onSelect(debts.map((debt) => debt.debtorId))}>
        <IconTile icon="people-outline" size={40} />
        <RowText
          title={t('splits.samePeople', { title })}
          subtitle={debts.map((debt) => debt.debtorName).join(', ')}
        />
      </ListRow>
    ));
}
