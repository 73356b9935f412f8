import type { Balance } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountForm } from './AmountForm';
import { FormDialog } from '../../../../shared/forms/FormDialog';
import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { AppText } from '../../../../shared/ui/AppText';
import { ListRow } from '../../../../shared/ui/lists/ListRow';
import { RowBody } from '../../../../shared/ui/lists/RowBody';
import { useOverlay } from '../../../../shared/ui/overlays/useOverlay';

interface AmountRowProps extends Balance {
  label: string;
  leading: ReactNode;
  onChange: (amountMinor: number) => void;
}

/** Shows an optional amount, and edits it in a dialog. */
export function AmountRow({ label, leading, ...formProps }: AmountRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [dialog, openDialog] = useOverlay();
  const { amountMinor, currency } = formProps;

  return (
    <>
      <ListRow onPress={openDialog}>
        {leading}
        <RowBody
          title={label}
          values={
            amountMinor === 0 ? (
              <AppText variant="strongSmall" color="accentText">
                {t('splits.addAmount')}
              </AppText>
            ) : (
              <AppText variant="smallAmount">{formatMoney(amountMinor, currency)}</AppText>
            )
          }
        >
          <AppText>{label}</AppText>
        </RowBody>
      </ListRow>
      <FormDialog {...dialog} title={label}>
        <AmountForm {...formProps} onClose={dialog.onClose} />
      </FormDialog>
    </>
  );
}
