import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../../shared/forms/SelectField';
import { useReturnedParam } from '../../../../shared/navigation/useReturnedParam';
import { selectAccount, selectDebtor } from '../../../../shared/offline/account/accountSelectors';
import { useAppSelector, useAppStore } from '../../../../shared/store/storeHooks';
import { Avatar } from '../../../../shared/ui/Avatar';
import { useOverlay } from '../../../../shared/ui/overlays/useOverlay';
import { DebtorPickerSheet } from '../../../debtors/components/DebtorPickerSheet';
import { useAdaptToDebtor } from '../../hooks/useAdaptToDebtor';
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
  /** Whether selecting a debtor also selects who sends the reminders. */
  isNewDebt?: boolean;
}

export function DebtorField({
  form,
  screenName,
  routeDebtorId,
  isNewDebt = false,
}: DebtorFieldProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { debtors } = useAppSelector(selectAccount);
  const adaptToDebtor = useAdaptToDebtor(form, isNewDebt);
  const [sheet, openSheet] = useOverlay();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'debtorId',
    rules: { deps: 'channels' },
  });
  const store = useAppStore();
  const debtor = debtors[field.value];

  function setDebtor(debtorId: string): void {
    // Read from `store`, because `debtors` lacks a contact imported in the same event handler.
    const selectedDebtor = selectDebtor(store.getState(), debtorId);
    if (selectedDebtor) {
      adaptToDebtor(selectedDebtor);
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
