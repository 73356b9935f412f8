import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttentionRow } from './AttentionRow';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Button } from '../../../shared/ui/controls/Button';
import { Panel } from '../../../shared/ui/lists/Panel';
import { SectionTitle } from '../../../shared/ui/SectionTitle';
import { ClaimCard } from '../../debts/components/replies/ClaimCard';
import { listWaitingClaims } from '../../debts/model/claimSummary';
import { type AttentionItem, selectAttentionItems } from '../model/selectAttentionItems';

const MAX_ITEM_COUNT = 4;

/** Several claims of one debtor share a row, which opens their cards on Debtor detail. */
function isSingleClaim({ debts }: AttentionItem): boolean {
  return listWaitingClaims(debts).length === 1;
}

export function AttentionSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useAppSelector(selectAttentionItems);
  const visibleItems = items.slice(0, MAX_ITEM_COUNT);
  const rowItems = visibleItems.filter((item) => !isSingleClaim(item));

  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle icon="flag-outline" title={t('home.attention.title')} />
      {visibleItems.filter(isSingleClaim).map(({ debts: [debt] }) => (
        <ClaimCard key={debt.id} debt={debt} hasDebtLink />
      ))}
      {rowItems.length > 0 && (
        <Panel>
          {rowItems.map((item) => (
            <AttentionRow key={item.id} item={item} />
          ))}
        </Panel>
      )}
      {items.length > MAX_ITEM_COUNT && (
        <Button
          variant="neutral"
          label={t('home.attention.showAll', { total: items.flatMap(({ debts }) => debts).length })}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Debts', params: { filter: 'attention' } })
          }
        />
      )}
    </>
  );
}
