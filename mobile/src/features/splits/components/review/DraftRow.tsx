import type { Channel } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { joinDetails } from '../../../../shared/text/joinDetails';
import { Avatar } from '../../../../shared/ui/Avatar';
import { Badge } from '../../../../shared/ui/Badge';
import { ListRow } from '../../../../shared/ui/lists/ListRow';
import { RowText } from '../../../../shared/ui/lists/RowText';
import { MissingAddressNotice } from '../../../debts/components/editor/MissingAddressNotice';
import type { DraftDebt } from '../../model/draftDebts';
import type { DraftEdit } from '../../model/splitState';

interface DraftRowProps {
  draft: DraftDebt;
  edit: DraftEdit | undefined;
  onEdit: () => void;
}

function getReminderKey({
  fields,
  debtor,
}: DraftDebt): Channel | 'both' | 'paused' | 'lender' | 'noEmail' {
  const [firstChannel, secondChannel] = fields.channels;
  if (!firstChannel) {
    return debtor?.email ? 'lender' : 'noEmail';
  }
  if (fields.remindersPaused) {
    return 'paused';
  }
  return secondChannel ? 'both' : firstChannel;
}

export function DraftRow({ draft, edit, onEdit }: DraftRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormatters();
  const { fields, debtor } = draft;
  const name = debtor?.name ?? t('splits.deletedDebtor');
  const editedDetails = joinDetails([
    edit?.fields.title,
    edit?.fields.dueDate && t('debts.dueOn', { date: formatDay(fields.dueDate) }),
  ]);

  return (
    <>
      <ListRow onPress={debtor && onEdit}>
        <Avatar name={name} size={40} />
        <RowText
          title={name}
          subtitle={editedDetails}
          caption={debtor && t(`splits.reminders.${getReminderKey(draft)}`)}
        >
          <Badge
            tone="accent"
            variant="smallAmount"
            label={formatMoney(fields.amountMinor, fields.currency)}
          />
        </RowText>
      </ListRow>
      <MissingAddressNotice debtorId={fields.debtorId} channels={fields.channels} />
    </>
  );
}
