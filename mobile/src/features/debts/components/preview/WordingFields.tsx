import { MAX_LENDER_MESSAGE_LENGTH, REMINDER_TONES } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipField } from '../../../../shared/forms/ChipField';
import { TextField } from '../../../../shared/forms/TextField';
import { selectUser } from '../../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import type { DebtForm } from '../../hooks/useDebtForm';

/** Edits `reminderTone` and `reminderMessage`. */
export function WordingFields({ form: { control } }: { form: DebtForm }): ReactNode {
  const { t } = useTranslation();
  const { emailVerified } = useAppSelector(selectUser);
  const { value, onChange } = useController({ control, name: 'reminderTone' }).field;

  return (
    <>
      <ChipField
        label={t('reminders.message.tone')}
        options={REMINDER_TONES.map((tone) => ({
          value: tone,
          label: t(`sync.values.tones.${tone}`),
        }))}
        value={value}
        onChange={onChange}
      />
      <TextField
        control={control}
        name="reminderMessage"
        label={t('reminders.message.personalLine')}
        hint={t(`reminders.message.${emailVerified ? 'personalLineHint' : 'unverifiedHint'}`)}
        maxLength={MAX_LENDER_MESSAGE_LENGTH}
      />
    </>
  );
}
