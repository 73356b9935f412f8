import { closesDebt, type DebtShare, type PaymentKind } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AllocationHeading } from './AllocationHeading';
import { ExpandableRows } from './ExpandableRows';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { AppText } from '../../../shared/ui/AppText';
import { Icon } from '../../../shared/ui/Icon';
import { Column, Row } from '../../../shared/ui/Stack';
import type { AllocationState } from '../hooks/useAllocation';

interface AllocationPreviewProps {
  allocation: AllocationState;
  kind: PaymentKind;
}

export function AllocationPreview({ allocation, kind }: AllocationPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  function renderShare(share: DebtShare): ReactNode {
    const { id, title, outstandingMinor, currency } = share.debt;
    const amount = formatMoney(outstandingMinor - share.amountMinor, currency);
    const isClosed = closesDebt(share);

    return (
      <Row key={id} accessible>
        <Icon
          name={isClosed ? 'checkmark-circle' : 'contrast-outline'}
          color={isClosed ? 'success' : 'secondaryText'}
          size={18}
        />
        <Column isFlexible>
          <AppText variant="small">
            {isClosed
              ? t(`payments.allocation.closed.${kind}`, { title })
              : t('debts.claim.remainder', { title, amount })}
          </AppText>
        </Column>
        <AppText variant="smallAmount">{formatMoney(share.amountMinor, currency)}</AppText>
      </Row>
    );
  }

  if (allocation.shares.length === 0) {
    return null;
  }

  return (
    <Column gap="sm">
      <AllocationHeading
        action={{ label: t('payments.allocation.change'), onPress: allocation.startEditing }}
      />
      <ExpandableRows items={allocation.shares} renderRow={renderShare} />
    </Column>
  );
}
