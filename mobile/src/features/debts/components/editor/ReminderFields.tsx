import { isRemindedByLender } from '@dueleaf/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChannelsField } from './ChannelsField';
import { IntervalField } from './IntervalField';
import { MissingAddressNotice } from './MissingAddressNotice';
import { SenderField } from './SenderField';
import {
  selectDebtor,
  selectRuleContext,
} from '../../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { Checkbox } from '../../../../shared/ui/controls/Checkbox';
import type { DebtForm } from '../../hooks/useDebtForm';
import {
  getAutomaticChoice,
  REMINDED_BY_LENDER,
  type ReminderChoice,
} from '../../model/reminderChoice';

/** Edits who sends the reminders. `children` are shown with the fields of automatic reminders. */
export function ReminderFields({
  form: { control, setValue },
  children,
}: PropsWithChildren<{ form: DebtForm }>): ReactNode {
  const { t } = useTranslation();
  const context = useAppSelector(selectRuleContext);
  const [debtorId, hasPlan] = useWatch({ control, name: ['debtorId', 'plan.isEnabled'] });
  const debtor = useAppSelector((state) => selectDebtor(state, debtorId));
  const intervalField = useController({ control, name: 'reminderIntervalDays' }).field;
  const channelsController = useController({ control, name: 'channels' });
  const remindersPaused = useController({ control, name: 'remindersPaused' }).field.value;
  const channels = channelsController.field.value;

  // Empty `channels` without `remindersPaused` is an invalid selection of automatic reminders.
  const isSentByLender = isRemindedByLender({ channels }) && remindersPaused;

  /** Marks `channels` as touched, so that selecting a debtor does not replace the choice. */
  function setChoice(choice: ReminderChoice): void {
    setValue('remindersPaused', choice.remindersPaused, { shouldDirty: true });
    channelsController.field.onChange(choice.channels);
    channelsController.field.onBlur();
  }

  return (
    <>
      <SenderField
        value={isSentByLender ? 'lender' : 'dueleaf'}
        onChange={(sender) => {
          if (sender === 'lender') {
            setChoice(REMINDED_BY_LENDER);
          } else if (isSentByLender) {
            setChoice(getAutomaticChoice(debtor, context));
          }
        }}
      />
      {!isSentByLender && (
        <>
          <IntervalField
            label={t(hasPlan ? 'reminders.arrearsInterval' : 'reminders.interval')}
            value={intervalField.value}
            onChange={intervalField.onChange}
          />
          <ChannelsField
            value={channels}
            error={channelsController.fieldState.error?.message}
            onChange={(value) => setChoice({ channels: value, remindersPaused })}
          />
          <MissingAddressNotice debtorId={debtorId} channels={channels} />
          <Checkbox
            label={t('reminders.pause')}
            isChecked={remindersPaused}
            onChange={(isChecked) => setChoice({ channels, remindersPaused: isChecked })}
          />
          {children}
        </>
      )}
    </>
  );
}
