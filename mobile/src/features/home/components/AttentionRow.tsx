import type { Debt } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import { AppText } from '../../../shared/ui/AppText';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/lists/ListRow';
import { RowText } from '../../../shared/ui/lists/RowText';

const ROW_APPEARANCE = {
  disputed: { icon: 'flag-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
  overdue: { icon: 'hourglass-outline', tone: 'error' },
} as const;

interface AttentionRowProps {
  debt: Debt;
  reason: keyof typeof ROW_APPEARANCE;
}

export function AttentionRow({ debt, reason }: AttentionRowProps): ReactNode {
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
