import type { RouteProp } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useValuation } from '../../../shared/money/useValuation';
import type { DebtFilter, TabParams } from '../../../shared/navigation/routeParams';
import { useReturnedParam } from '../../../shared/navigation/useReturnedParam';
import { selectAccount, selectDebts } from '../../../shared/offline/account/accountSelectors';
import { RecordList } from '../../../shared/offline/components/RecordList';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { AddButton } from '../../../shared/ui/controls/AddButton';
import { FilterChips } from '../../../shared/ui/controls/FilterChips';
import { SearchInput } from '../../../shared/ui/controls/SearchInput';
import { SortButton } from '../../../shared/ui/controls/SortButton';
import { NoResults } from '../../../shared/ui/feedback/NoResults';
import { Screen } from '../../../shared/ui/layout/Screen';
import { Column, Row } from '../../../shared/ui/Stack';
import { DebtRow } from '../components/DebtRow';
import { DebtsHeader } from '../components/DebtsHeader';
import { OpenGroups } from '../components/groups/OpenGroups';
import { NoDebts } from '../components/NoDebts';
import { useAddDebt } from '../hooks/useAddDebt';
import { DEBT_FILTERS, filterDebts } from '../model/filterDebts';
import { DEBT_ORDERS, type DebtOrder, sortDebts } from '../model/sortDebts';

export function DebtsScreen({ route }: { route: RouteProp<TabParams, 'Debts'> }): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalTime();
  const addDebt = useAddDebt();
  const debts = useAppSelector(selectDebts);
  const debtors = useAppSelector((state) => selectAccount(state).debtors);
  const [order, setOrder] = useState<DebtOrder>('newest');
  const [filter, setFilter] = useState<DebtFilter>('all');
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);
  const valuation = useValuation(order === 'amount');
  const sortedDebts = useMemo(() => sortDebts(debts, order, valuation), [debts, order, valuation]);
  const matchingDebts = useMemo(
    () => filterDebts(sortedDebts, { filter, query, today, debtors }),
    [sortedDebts, filter, query, today, debtors],
  );

  function applyFilter(nextFilter: DebtFilter): void {
    setFilter(nextFilter);
    setSearchText('');
  }

  useReturnedParam(route.params, (params) => applyFilter(params.filter));

  return (
    <Screen header={<DebtsHeader />}>
      <RecordList
        items={matchingDebts}
        renderRow={(debt) => <DebtRow debt={debt} hasAttentionReason={filter === 'attention'} />}
        header={
          <Column gap="sm">
            <Row>
              <Column isFlexible>
                <SearchInput
                  label={t('debts.search')}
                  value={searchText}
                  onChange={setSearchText}
                />
              </Column>
              <SortButton
                orders={DEBT_ORDERS}
                value={order}
                getLabel={(item) => t(`debts.orders.${item}`)}
                onChange={setOrder}
              />
            </Row>
            <FilterChips
              label={t('debts.filterLabel')}
              options={DEBT_FILTERS.map((value) => ({
                value,
                label: t(`debts.statuses.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
            {filter === 'all' && query === '' && <OpenGroups />}
          </Column>
        }
        emptyContent={
          debts.length === 0 ? <NoDebts /> : <NoResults onShowAll={() => applyFilter('all')} />
        }
      />
      {debts.length > 0 && <AddButton label={t('debts.add')} onPress={addDebt} />}
    </Screen>
  );
}
