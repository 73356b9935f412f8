import { formatPhoneNumber, getChannelAddress, isValidPhoneNumber } from '@dueleaf/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../../../shared/forms/EditorScreen';
import { EmailField } from '../../../shared/forms/EmailField';
import { getChangedFields, getPreviousValues } from '../../../shared/forms/getChangedFields';
import { TextField, TRANSLATED_ERROR_TYPE } from '../../../shared/forms/TextField';
import { useQueuedSave } from '../../../shared/forms/useQueuedSave';
import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { selectDebtor } from '../../../shared/offline/account/accountSelectors';
import { useRefusedWrite } from '../../../shared/offline/queue/useRefusedWrite';
import { useServices } from '../../../shared/services/useServices';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Card } from '../../../shared/ui/Card';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';
import { LanguageField } from '../components/LanguageField';
import { ReplacedLinksNotice } from '../components/ReplacedLinksNotice';
import { useAddressQuestion } from '../hooks/useAddressQuestion';
import {
  createDebtorFormSchema,
  createDebtorFormValues,
  createPhoneMask,
  type DebtorFormFields,
} from '../model/debtorForm';
import { selectChannelsInUse } from '../model/selectChannelsInUse';

export function DebtorEditorScreen({ navigation, route }: ScreenProps<'DebtorEditor'>): ReactNode {
  const { t } = useTranslation();
  const { debtorId, refusedKey, returnScreen, initialName } = route.params;
  const { deviceRegion, generateUuid } = useServices();
  const [originalDebtor] = useState(useAppSelector((state) => selectDebtor(state, debtorId)));
  const refusedWrite = useRefusedWrite(refusedKey);
  const channelsInUse = useAppSelector((state) => selectChannelsInUse(state, debtorId ?? ''));
  const isRefusedForm =
    refusedWrite?.type === 'createDebtor' || refusedWrite?.type === 'updateDebtor';

  const form = useForm({
    resolver: zodResolver(createDebtorFormSchema(deviceRegion.regionCode)),
    defaultValues: createDebtorFormValues({
      name: initialName,
      ...originalDebtor,
      ...(isRefusedForm && refusedWrite.fields),
    }),
  });
  const requestConfirmation = useConfirmation();
  const askAboutOldAddress = useAddressQuestion(originalDebtor);
  const saveWrite = useQueuedSave(form.formState.isDirty, refusedKey);

  function submitDebtor(fields: DebtorFormFields): void {
    const { phone } = fields;
    if (phone === null || phone === originalDebtor?.phone || isValidPhoneNumber(phone)) {
      saveDebtor(fields);
      return;
    }
    requestConfirmation({
      title: t('debtors.phoneWarning.title'),
      message: t('debtors.phoneWarning.message', { phone: formatPhoneNumber(phone) }),
      cancelLabel: t('debtors.phoneWarning.correct'),
      confirmLabel: t('debtors.phoneWarning.keep'),
      onConfirm: () => saveDebtor(fields),
    });
  }

  function saveDebtor(fields: DebtorFormFields): void {
    const missingChannel = channelsInUse.find((channel) => !getChannelAddress(fields, channel));
    if (missingChannel) {
      const error = { type: TRANSLATED_ERROR_TYPE, message: t('errors.address_in_use') };
      form.setError(missingChannel === 'email' ? 'email' : 'phone', error, { shouldFocus: true });
      return;
    }
    if (originalDebtor) {
      const changedFields = getChangedFields(fields, originalDebtor);
      const expected = getPreviousValues(changedFields, originalDebtor);
      const edit = { recordId: originalDebtor.id, fields: changedFields, expected };
      askAboutOldAddress(fields, (wasAddressWrong) =>
        saveWrite({ type: 'updateDebtor', ...edit, wasAddressWrong }),
      );
      return;
    }
    const recordId = refusedWrite?.type === 'createDebtor' ? refusedWrite.recordId : generateUuid();
    saveWrite(
      { type: 'createDebtor', recordId, fields: { ...fields, contactRef: null } },
      returnScreen &&
        (() => navigation.popTo(returnScreen, { debtorId: recordId }, { merge: true })),
    );
  }

  return (
    <EditorScreen
      title={t(originalDebtor ? 'debtors.edit' : 'debtors.new')}
      form={form}
      refusedWrite={refusedWrite}
      onSave={submitDebtor}
    >
      <Card>
        <TextField
          control={form.control}
          name="name"
          label={t('debtors.name')}
          invalidMessage={t('common.invalidName')}
          autoCapitalize="words"
          autoComplete="off"
          autoFocus={!originalDebtor}
          onNext={() => form.setFocus('email')}
        />
        <EmailField
          control={form.control}
          name="email"
          hint={t('debtors.emailHint')}
          autoComplete="off"
          onNext={() => form.setFocus('phone')}
        />
        <TextField
          control={form.control}
          name="phone"
          label={t('debtors.phone')}
          hint={t('debtors.phoneHint')}
          invalidMessage={t('debtors.invalidPhone')}
          inputMode="tel"
          autoComplete="off"
          mask={(text = '') =>
            createPhoneMask(text, form.getValues('phone'), deviceRegion.regionCode)
          }
        />
        {originalDebtor && <ReplacedLinksNotice control={form.control} debtor={originalDebtor} />}
        <LanguageField control={form.control} />
      </Card>
    </EditorScreen>
  );
}
