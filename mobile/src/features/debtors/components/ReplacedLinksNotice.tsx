import type { Debtor } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getChangedFields } from '../../../shared/forms/getChangedFields';
import { sortOpenFirst } from '../../../shared/offline/account/sortOpenFirst';
import { usePredictWrite } from '../../../shared/offline/account/usePredictWrite';
import { useReminderForecast } from '../../../shared/reminders/useReminderForecast';
import { useServices } from '../../../shared/services/useServices';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { useReplacedLinks } from '../hooks/useReplacedLinks';
import {
  createDebtorFormSchema,
  type DebtorFormFields,
  type DebtorFormValues,
} from '../model/debtorForm';

const MAX_LISTED_DEBT_COUNT = 5;

interface ReplacedLinksNoticeProps {
  control: Control<DebtorFormValues, unknown, DebtorFormFields>;
  debtor: Debtor;
}

/** Says which links the entered addresses replace, and when each new link is sent. */
export function ReplacedLinksNotice({ control, debtor }: ReplacedLinksNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { deviceRegion } = useServices();
  const { describeNextReminder } = useReminderForecast();
  const predictWrite = usePredictWrite();
  const listDebtsWithNewLink = useReplacedLinks(debtor);
  const [email, phone] = useWatch({ control, name: ['email', 'phone'] });

  const formSchema = createDebtorFormSchema(deviceRegion.regionCode);
  const fields = formSchema.safeParse({ ...debtor, email, phone }).data;
  const debts = fields ? listDebtsWithNewLink(fields) : [];
  if (!fields || debts.length === 0) {
    return null;
  }

  const changes = predictWrite({
    type: 'updateDebtor',
    recordId: debtor.id,
    fields: getChangedFields(fields, debtor),
  });
  // The rule refuses the removal of an address that is in use, so no link changes.
  if (!changes.updatedDebtors) {
    return null;
  }

  const listedDebts = sortOpenFirst(debts).slice(0, MAX_LISTED_DEBT_COUNT);
  const lines: string[] = [
    t('debtors.newLinks.message', { count: debts.length }),
    ...listedDebts.map((debt) =>
      t('debtors.newLinks.item', { title: debt.title, time: describeNextReminder(debt, changes) }),
    ),
  ];
  if (debts.length > listedDebts.length) {
    lines.push(t('debtors.newLinks.more', { total: debts.length - listedDebts.length }));
  }

  return <Notice tone="warning" message={lines.join('\n')} />;
}
