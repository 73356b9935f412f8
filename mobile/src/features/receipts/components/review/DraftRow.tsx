import type { DebtFields } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { Avatar } from '../../../../shared/ui/Avatar';
import { Badge } from '../../../../shared/ui/Badge';
import { ListRow } from '../../../../shared/ui/lists/ListRow';
import { RowText } from '../../../../shared/ui/lists/RowText';
import { MissingAddressNotice } from '../../../debts/components/editor/MissingAddressNotice';
import { useParticipantName } from '../../hooks/useParticipantName';

interface DraftRowProps {
  fields: DebtFields;
  onEdit: () => void;
}

export function DraftRow({ fields, onEdit }: DraftRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormatters();
  const getName = useParticipantName();
  const name = getName(fields.debtorId);

  return (
    <>
      <ListRow onPress={onEdit}>
        <Avatar name={name} />
        <RowText
          title={name}
          subtitle={fields.title}
          caption={t('debts.dueOn', { date: formatDay(fields.dueDate) })}
        />
        <Badge
          tone="accent"
          variant="smallAmount"
          label={formatMoney(fields.amountMinor, fields.currency)}
        />
      </ListRow>
      <MissingAddressNotice debtorId={fields.debtorId} channels={fields.channels} />
    </>
  );
}
