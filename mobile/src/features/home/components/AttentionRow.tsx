import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { AppText } from '../../../shared/ui/AppText';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/lists/ListRow';
import { RowText } from '../../../shared/ui/lists/RowText';
import { useAttentionText } from '../../debts/hooks/useAttentionText';
import { ATTENTION_APPEARANCE } from '../../debts/model/attention';
import { type AttentionItem, sumAttentionItem } from '../model/selectAttentionItems';

export function AttentionRow({ item }: { item: AttentionItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { today } = useLocalTime();
  const describeReason = useAttentionText();
  const { reason, debts } = item;
  const [debt] = debts;

  function openItem(): void {
    if (debts.length > 1) {
      navigation.navigate('DebtorDetail', { debtorId: debt.debtorId });
    } else {
      navigation.navigate('DebtDetail', { debtId: debt.id });
    }
  }

  return (
    <ListRow onPress={openItem}>
      <IconTile {...ATTENTION_APPEARANCE[reason]} />
      <RowText
        title={debt.debtorName}
        subtitle={debts.length > 1 ? t('activity.debtCount', { count: debts.length }) : debt.title}
        caption={describeReason(reason, debts)}
        captionColor={ATTENTION_APPEARANCE[reason].tone}
      >
        {sumAttentionItem(item, today).map(({ amountMinor, currency }) => (
          <AppText key={currency} variant="smallAmount">
            {formatMoney(amountMinor, currency)}
          </AppText>
        ))}
      </RowText>
    </ListRow>
  );
}
