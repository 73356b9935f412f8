import type { Debtor } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MissingAddressNotice } from './MissingAddressNotice';
import { useServerConfig } from '../../../../shared/api/useServerConfig';
import { SelectField } from '../../../../shared/forms/SelectField';
import { useReturnedParam } from '../../../../shared/navigation/useReturnedParam';
import { selectAccount, selectDebtor } from '../../../../shared/offline/account/accountSelectors';
import { useAppSelector, useAppStore } from '../../../../shared/store/storeHooks';
import { Avatar } from '../../../../shared/ui/Avatar';
import { useOverlay } from '../../../../shared/ui/overlays/useOverlay';
import { DebtorPickerSheet } from '../../../debtors/components/DebtorPickerSheet';
import type { DebtForm } from '../../hooks/useDebtForm';

interface DebtorFieldProps {
  form: DebtForm;
  /** The screen that contains this field. */
  screenName: 'DebtEditor' | 'SeriesEditor';
  /**
   * The `debtorId` route parameter, through which DebtorEditor returns a new debtor. Each new value
   * is selected.
   */
  routeDebtorId: string | undefined;
}

export function DebtorField({ form, screenName, routeDebtorId }: DebtorFieldProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { debtors, user } = useAppSelector(selectAccount);
  const canSendSms = useServerConfig()?.smsAvailable && user.plan === 'pro';
  const [sheet, openSheet] = useOverlay();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'debtorId',
    rules: { deps: 'channels' },
  });
  const channels = useWatch({ control: form.control, name: 'channels' });
  const store = useAppStore();
  const debtor = debtors[field.value];

  /** Sets `channels` to the only usable channel if the debtor has either `email` or `phone`. */
  function preselectChannel({ email, phone }: Debtor): void {
    if (email && !phone) {
      form.setValue('channels', ['email']);
    } else if (phone && !email && canSendSms) {
      form.setValue('channels', ['sms']);
    }
  }

  function setDebtor(debtorId: string): void {
    // Read from `store`, because `debtors` lacks a contact imported in the same event handler.
    const selectedDebtor = selectDebtor(store.getState(), debtorId);
    if (selectedDebtor) {
      preselectChannel(selectedDebtor);
      field.onChange(debtorId);
    }
  }

  function handleDebtorSelect(debtorId: string): void {
    setDebtor(debtorId);
    if (form.getValues('title') === '') {
      form.setFocus('title');
    }
  }

  useReturnedParam(routeDebtorId, setDebtor);

  return (
    <>
      <SelectField
        label={t('debts.editor.debtor')}
        text={debtor?.name ?? t('debtors.choose')}
        isPlaceholder={!debtor}
        leading={debtor && <Avatar name={debtor.name} size={32} />}
        error={fieldState.error?.message}
        onPress={openSheet}
      />
      <MissingAddressNotice debtorId={field.value} channels={channels} />
      <DebtorPickerSheet
        {...sheet}
        selectedId={debtor?.id}
        onSelect={handleDebtorSelect}
        onCreate={(initialName) =>
          navigation.navigate('DebtorEditor', { returnScreen: screenName, initialName })
        }
      />
    </>
  );
}
