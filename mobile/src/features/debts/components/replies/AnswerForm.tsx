import {
  type Answer,
  type Debt,
  getClaimedMinor,
  lenderMessageSchema,
  MAX_LENDER_MESSAGE_LENGTH,
} from '@dueleaf/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DialogForm } from '../../../../shared/forms/DialogForm';
import { TextField } from '../../../../shared/forms/TextField';
import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { usePredictWrite } from '../../../../shared/offline/account/usePredictWrite';
import { useSubmitWrite } from '../../../../shared/offline/queue/useSubmitWrite';
import type { QueuedWrite, Write } from '../../../../shared/offline/queue/writes';
import { useReminderForecast } from '../../../../shared/reminders/useReminderForecast';
import { AppText } from '../../../../shared/ui/AppText';
import { Notice } from '../../../../shared/ui/feedback/Notice';

const formSchema = z.object({ message: lenderMessageSchema });

export interface AnswerFormProps {
  debt: Debt;
  answerType: Answer['type'];
  refusedWrite?: QueuedWrite & { type: 'changeDebtStatus' | 'dismissDispute' };
  onClose: () => void;
}

function buildAnswerWrite(debt: Debt, { type, message }: Answer): Write {
  const { id: recordId, debtorId, claimedAt, disputeMessage } = debt;

  return type === 'dispute'
    ? { type: 'dismissDispute', recordId, message, expected: { debtorId, disputeMessage } }
    : {
        type: 'changeDebtStatus',
        recordId,
        action: 'reject',
        reason: type,
        message,
        claimedAt,
        expected: { debtorId },
      };
}

/** Answers a claim without recording a payment, or answers a dispute. */
export function AnswerForm({
  debt: currentDebt,
  answerType,
  refusedWrite,
  onClose,
}: AnswerFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  // Fixed at mount, so that a poll cannot redirect the answer to a reply that was not shown.
  const [debt] = useState(currentDebt);
  const { describeNextReminder } = useReminderForecast();
  const predictWrite = usePredictWrite();
  const submitWrite = useSubmitWrite();
  const isSavedRef = useRef(false);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { message: refusedWrite?.message ?? '' },
  });
  const changes = predictWrite(buildAnswerWrite(debt, { type: answerType, message: null }));
  const name = debt.debtorName;

  function saveAnswer({ message }: { message: string | null }): void {
    const write = buildAnswerWrite(debt, { type: answerType, message });

    isSavedRef.current ||= submitWrite(write, refusedWrite?.idempotencyKey);
    if (isSavedRef.current) {
      onClose();
    }
  }

  return (
    <DialogForm
      isDirty={form.formState.isDirty}
      saveLabel={t(`debts.answers.${answerType}.confirm`)}
      onCancel={onClose}
      onSave={() => void form.handleSubmit(saveAnswer)()}
    >
      {refusedWrite && answerType !== 'dispute' && (
        <AppText variant="strongBody">
          {t('debts.claim.title', {
            name,
            amount: formatMoney(getClaimedMinor(debt), debt.currency),
          })}
        </AppText>
      )}
      <AppText color="secondaryText">
        {t(`debts.answers.${answerType}.message`, { name, text: debt.disputeMessage })}
      </AppText>
      <TextField
        control={form.control}
        name="message"
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        label={t('debts.answers.messageLabel')}
        hint={t('debts.answers.messageHint', { name, limit: MAX_LENDER_MESSAGE_LENGTH })}
        invalidMessage={t('debts.answers.invalidMessage', { limit: MAX_LENDER_MESSAGE_LENGTH })}
      />
      <Notice
        tone="info"
        message={t('reminders.next.summary', { time: describeNextReminder(currentDebt, changes) })}
      />
    </DialogForm>
  );
}
