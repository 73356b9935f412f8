import type { Currency, Installment } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { joinDetails } from '../../../../shared/text/joinDetails';
import type { Tone } from '../../../../shared/theme/palette';
import { useLocalTime } from '../../../../shared/time/useLocalTime';
import { AppText } from '../../../../shared/ui/AppText';
import { Badge } from '../../../../shared/ui/Badge';
import type { IconName } from '../../../../shared/ui/Icon';
import { ListRow } from '../../../../shared/ui/lists/ListRow';
import { RowText } from '../../../../shared/ui/lists/RowText';
import { getInstallmentStatus, type InstallmentStatus } from '../../model/installmentDisplay';

const STATUS_APPEARANCE: Record<InstallmentStatus, { icon: IconName; tone: Tone }> = {
  covered: { icon: 'checkmark', tone: 'success' },
  overdue: { icon: 'alert-circle-outline', tone: 'error' },
  partlyCovered: { icon: 'pie-chart-outline', tone: 'info' },
  upcoming: { icon: 'calendar-outline', tone: 'neutral' },
};

interface InstallmentRowProps {
  installment: Installment;
  currency: Currency;
}

export function InstallmentRow({ installment, currency }: InstallmentRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormatters();
  const { today } = useLocalTime();
  const { index, dueDate, amountMinor, unpaidMinor } = installment;
  const status = getInstallmentStatus(installment, today);
  const isPartlyCovered = unpaidMinor > 0 && unpaidMinor < amountMinor;

  return (
    <ListRow>
      <RowText
        title={formatDay(dueDate)}
        caption={joinDetails([
          t('debts.installments.number', { number: index + 1 }),
          isPartlyCovered &&
            t('debts.installments.left', { amount: formatMoney(unpaidMinor, currency) }),
        ])}
      >
        <AppText variant="smallAmount">{formatMoney(amountMinor, currency)}</AppText>
        <Badge {...STATUS_APPEARANCE[status]} label={t(`debts.installments.statuses.${status}`)} />
      </RowText>
    </ListRow>
  );
}
