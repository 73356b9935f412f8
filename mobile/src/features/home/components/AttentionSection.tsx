import type { Debt } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import { selectDebts, selectLocalDate } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/controls/Button';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/lists/ListRow';
import { Panel } from '../../../shared/ui/lists/Panel';
import { RowText } from '../../../shared/ui/lists/RowText';
import { SectionTitle } from '../../../shared/ui/SectionTitle';
import { ClaimCard } from '../../debts/components/ClaimCard';
import { ATTENTION_REASONS, findAttentionReason } from '../../debts/model/attention';

const MAX_ITEM_COUNT = 4;

const ROW_APPEARANCE = {
  disputed: { icon: 'flag-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
  overdue: { icon: 'hourglass-outline', tone: 'error' },
} as const;

const selectAttentionItems = createSelector([selectDebts, selectLocalDate], (debts, today) =>
  ATTENTION_REASONS.flatMap((reason) =>
    debts
      .filter((debt) => findAttentionReason(debt, today) === reason)
      .map((debt) => ({ debt, reason })),
  ),
);

function AttentionRow({
  debt,
  reason,
}: {
  debt: Debt;
  reason: keyof typeof ROW_APPEARANCE;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatDay } = useFormatters();

  return (
    <ListRow onPress={() => navigation.navigate('DebtDetail', { debtId: debt.id })}>
      <IconTile {...ROW_APPEARANCE[reason]} />
      <RowText
        title={debt.debtorName}
        subtitle={debt.title}
        caption={t(`home.attention.${reason}`, { date: formatDay(debt.dueDate) })}
        captionColor={ROW_APPEARANCE[reason].tone}
      />
      <AppText variant="smallAmount" maxFontSizeMultiplier={1.4}>
        {formatMoney(debt.outstandingMinor, debt.currency)}
      </AppText>
    </ListRow>
  );
}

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
