import type { Debt } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../shared/ui/AppText';
import { Button } from '../../../../shared/ui/controls/Button';
import { ButtonRow } from '../../../../shared/ui/controls/ButtonRow';
import { useDebtActions } from '../../hooks/useDebtActions';
import { useSendNow } from '../../hooks/useSendNow';

export function ActiveDebtButtons({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const { markPaid } = useDebtActions(debt);
  const { disabledReason, isSending, requestSend } = useSendNow(debt);

  return (
    <>
      {disabledReason && (
        <AppText variant="subtitle" color="secondaryText" isCentered>
          {disabledReason}
        </AppText>
      )}
      <ButtonRow>
        <Button
          variant="outline"
          icon="paper-plane-outline"
          label={t('reminders.sendNow.label')}
          onPress={requestSend}
          isDisabled={disabledReason !== null}
          isLoading={isSending}
        />
        <Button icon="checkmark" label={t('debts.markPaid')} onPress={markPaid} />
      </ButtonRow>
    </>
  );
}
