import { type Debt, isInSendWindow, lenderMessageSchema } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PreviewContent } from './PreviewContent';
import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { selectDebtor } from '../../../../shared/offline/account/accountSelectors';
import { useRuleContext } from '../../../../shared/offline/account/useRuleContext';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { SPACING } from '../../../../shared/theme/metrics';
import { Button } from '../../../../shared/ui/controls/Button';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import { Column } from '../../../../shared/ui/Stack';
import { useDebtForm } from '../../hooks/useDebtForm';
import type { Wording } from '../../hooks/useSendNow';
import { predictManualReminder } from '../../model/predictManualReminder';

interface SendNowPreviewProps {
  debt: Debt;
  disabledReason: string | null;
  onSend: (wording: Wording) => void;
}

/** Previews the message of "Send now", and asks for confirmation. */
export function SendNowPreview({ debt, disabledReason, onSend }: SendNowPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const getRuleContext = useRuleContext();
  const debtor = useAppSelector((state) => selectDebtor(state, debt.debtorId));
  const form = useDebtForm(debt, debt);
  const [reminderTone, messageText] = useWatch({
    control: form.control,
    name: ['reminderTone', 'reminderMessage'],
  });

  const context = getRuleContext();
  const isInWindow = isInSendWindow(context.now, context.timeZone);
  const message = lenderMessageSchema.safeParse(messageText);
  const wording = { reminderTone, reminderMessage: message.data ?? null };
  const error = message.success ? disabledReason : t('debts.editor.invalid.reminderMessage');

  return (
    <>
      <PreviewContent
        form={form}
        debt={predictManualReminder({ ...debt, ...wording }, debtor, context)}
      />
      <Column gap="sm" style={styles.footer}>
        {error && <Notice tone="warning" message={error} />}
        {!error && !isInWindow && (
          <Notice
            tone="warning"
            message={t('reminders.sendNow.outsideWindow.message', {
              name: debt.debtorName,
              time: formatTime(context.now),
            })}
          />
        )}
        <Button
          icon="paper-plane-outline"
          label={t(`reminders.sendNow.${isInWindow ? 'confirm' : 'outsideWindow.confirm'}`)}
          isDisabled={error !== null}
          onPress={() => onSend(wording)}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
