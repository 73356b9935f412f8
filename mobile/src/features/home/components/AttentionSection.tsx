import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttentionRow } from './AttentionRow';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Button } from '../../../shared/ui/controls/Button';
import { Panel } from '../../../shared/ui/lists/Panel';
import { SectionTitle } from '../../../shared/ui/SectionTitle';
import { ClaimCard } from '../../debts/components/replies/ClaimCard';
import { selectAttentionItems } from '../model/selectAttentionItems';

const MAX_ITEM_COUNT = 4;

export function AttentionSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useAppSelector(selectAttentionItems);
  const visibleItems = items.slice(0, MAX_ITEM_COUNT);
  const rows = visibleItems.flatMap(({ debt, reason }) =>
    reason === 'claimed' ? [] : [<AttentionRow key={debt.id} debt={debt} reason={reason} />],
  );

  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle icon="flag-outline" title={t('home.attention.title')} />
      {visibleItems.map(
        ({ debt, reason }) =>
          reason === 'claimed' && <ClaimCard key={debt.id} debt={debt} hasDebtLink />,
      )}
      {rows.length > 0 && <Panel>{rows}</Panel>}
      {items.length > MAX_ITEM_COUNT && (
        <Button
          variant="neutral"
          label={t('home.attention.showAll', { total: items.length })}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Debts', params: { filter: 'attention' } })
          }
        />
      )}
    </>
  );
}
