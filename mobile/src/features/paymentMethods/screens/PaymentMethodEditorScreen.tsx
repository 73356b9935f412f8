import type { PaymentMethod } from '@dueleaf/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../../../shared/forms/EditorScreen';
import { useQueuedSave } from '../../../shared/forms/useQueuedSave';
import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { selectUser } from '../../../shared/offline/account/accountSelectors';
import { useRefusedWrite } from '../../../shared/offline/queue/useRefusedWrite';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Card } from '../../../shared/ui/Card';
import { Button } from '../../../shared/ui/controls/Button';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';
import { PaymentMethodFields } from '../components/PaymentMethodFields';
import { createPaymentMethodFormValues, paymentMethodFormSchema } from '../model/paymentMethodForm';

export function PaymentMethodEditorScreen({
  route,
}: ScreenProps<'PaymentMethodEditor'>): ReactNode {
  const { t } = useTranslation();
  const { type, refusedKey } = route.params;
  const requestConfirmation = useConfirmation();
  const user = useAppSelector(selectUser);
  // Fixed at mount, so that `expected` is the method that the form showed.
  const [storedMethod] = useState(user.paymentMethods.find((method) => method.type === type));
  const refusedWrite = useRefusedWrite(refusedKey);
  const refusedMethod =
    refusedWrite?.type === 'changePaymentMethod' ? refusedWrite.fields.method : null;
  const form = useForm({
    resolver: zodResolver(paymentMethodFormSchema),
    defaultValues: createPaymentMethodFormValues(
      type,
      refusedMethod ?? storedMethod,
      user.displayName,
    ),
  });
  const saveWrite = useQueuedSave(form.formState.isDirty, refusedKey);

  function saveMethod(method: PaymentMethod | null): void {
    saveWrite({
      type: 'changePaymentMethod',
      recordId: type,
      fields: { method },
      expected: { method: storedMethod ?? null },
    });
  }

  function confirmRemoval(): void {
    requestConfirmation({
      title: t('paymentMethods.removal.title'),
      message: t('paymentMethods.removal.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
      onConfirm: () => saveMethod(null),
    });
  }

  return (
    <EditorScreen
      title={t(`paymentMethods.types.${type}`)}
      form={form}
      refusedWrite={refusedWrite}
      onSave={saveMethod}
    >
      <Card>
        <PaymentMethodFields type={type} control={form.control} />
      </Card>
      {storedMethod && (
        <Button variant="destructive" label={t('common.remove')} onPress={confirmRemoval} />
      )}
    </EditorScreen>
  );
}
