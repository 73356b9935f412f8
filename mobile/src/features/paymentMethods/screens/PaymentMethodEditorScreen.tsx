import type { PaymentMethod } from '@dueleaf/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../../../shared/forms/EditorScreen';
import { useQueuedSave } from '../../../shared/forms/useQueuedSave';
import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { selectUser } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Card } from '../../../shared/ui/Card';
import { Button } from '../../../shared/ui/controls/Button';
import { PaymentMethodFields } from '../components/PaymentMethodFields';
import { createPaymentMethodFormValues, paymentMethodFormSchema } from '../model/paymentMethodForm';

export function PaymentMethodEditorScreen({
  route,
}: ScreenProps<'PaymentMethodEditor'>): ReactNode {
  const { t } = useTranslation();
  const { type } = route.params;
  const user = useAppSelector(selectUser);
  const storedMethod = user.paymentMethods.find((method) => method.type === type);
  const otherMethods = user.paymentMethods.filter((method) => method.type !== type);
  const form = useForm({
    resolver: zodResolver(paymentMethodFormSchema),
    defaultValues: createPaymentMethodFormValues(type, storedMethod, user.displayName),
  });
  const saveWrite = useQueuedSave(form.formState.isDirty);

  function savePaymentMethods(paymentMethods: PaymentMethod[]): void {
    saveWrite({ type: 'updateUser', recordId: user.id, fields: { paymentMethods } });
  }

  return (
    <EditorScreen
      title={t(`paymentMethods.types.${type}`)}
      form={form}
      onSave={(method) => savePaymentMethods([...otherMethods, method])}
    >
      <Card>
        <PaymentMethodFields type={type} control={form.control} />
      </Card>
      {storedMethod && (
        <Button
          variant="destructive"
          label={t('common.remove')}
          onPress={() => savePaymentMethods(otherMethods)}
        />
      )}
    </EditorScreen>
  );
}
