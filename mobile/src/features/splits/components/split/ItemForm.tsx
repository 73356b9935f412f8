import { type Currency, receiptSchema, type SplitItem } from '@dueleaf/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AmountField } from '../../../../shared/forms/AmountField';
import { DialogForm } from '../../../../shared/forms/DialogForm';
import { TextField } from '../../../../shared/forms/TextField';
import { useAmountInput } from '../../../../shared/forms/useAmountInput';
import { Checkbox } from '../../../../shared/ui/controls/Checkbox';
import { TextButton } from '../../../../shared/ui/controls/TextButton';
import { Row } from '../../../../shared/ui/Stack';

const formSchema = z.object({
  label: receiptSchema.shape.items.element.shape.label.min(1),
  amountText: z.string(),
  // The decimal keypad has no minus sign.
  isDiscount: z.boolean(),
});

interface ItemFormProps {
  item: SplitItem;
  currency: Currency;
  onSave: (item: SplitItem) => void;
  onRemove: () => void;
  onCancel: () => void;
}

export function ItemForm({ item, currency, onSave, onRemove, onCancel }: ItemFormProps): ReactNode {
  const { t } = useTranslation();
  const { getInitialText, readAmount } = useAmountInput();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      label: item.label,
      amountText: getInitialText(Math.abs(item.amountMinor), currency),
      isDiscount: item.amountMinor < 0,
    },
  });
  const { value: isDiscount, onChange: setIsDiscount } = useController({
    control: form.control,
    name: 'isDiscount',
  }).field;

  function saveItem({ label }: { label: string }): void {
    const amountMinor = readAmount(form, currency);
    if (amountMinor !== null) {
      onSave({ ...item, label, amountMinor: isDiscount ? -amountMinor : amountMinor });
    }
  }

  return (
    <DialogForm
      isDirty={form.formState.isDirty}
      onCancel={onCancel}
      onSave={() => void form.handleSubmit(saveItem)()}
    >
      <TextField
        control={form.control}
        name="label"
        label={t('splits.itemName')}
        invalidMessage={t('splits.invalidItemName')}
      />
      <AmountField
        control={form.control}
        name="amountText"
        label={t('money.amount')}
        currency={currency}
      />

      <Checkbox label={t('splits.discount')} isChecked={isDiscount} onChange={setIsDiscount} />
      {item.amountMinor !== 0 && (
        <Row>
          <TextButton color="error" label={t('splits.removeItem')} onPress={onRemove} />
        </Row>
      )}
    </DialogForm>
  );
}
