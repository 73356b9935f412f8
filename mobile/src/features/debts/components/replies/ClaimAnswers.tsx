import type { Debt } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerDialog } from './AnswerDialog';
import { Button } from '../../../../shared/ui/controls/Button';
import { ButtonRow } from '../../../../shared/ui/controls/ButtonRow';
import { useOverlay } from '../../../../shared/ui/overlays/useOverlay';
import { Column } from '../../../../shared/ui/Stack';
import { useConfirmClaim } from '../../hooks/useConfirmClaim';
import type { ClaimSummary } from '../../model/claimSummary';

export function ClaimAnswers({ debt, claim }: { debt: Debt; claim: ClaimSummary }): ReactNode {
  const { t } = useTranslation();
  const [notReceivedDialog, openNotReceivedDialog] = useOverlay();
  const [recordedDialog, openRecordedDialog] = useOverlay();
  const confirmClaim = useConfirmClaim(debt, claim, openRecordedDialog);

  return (
    <Column gap="sm">
      <Button label={t('debts.claim.confirm')} onPress={confirmClaim} />
      <ButtonRow>
        <Button
          variant="destructive"
          label={t('debts.claim.notReceived')}
          onPress={openNotReceivedDialog}
        />
        <Button
          variant="neutral"
          label={t('debts.claim.alreadyRecorded')}
          onPress={openRecordedDialog}
        />
      </ButtonRow>
      <AnswerDialog {...notReceivedDialog} debt={debt} answerType="not_received" />
      <AnswerDialog {...recordedDialog} debt={debt} answerType="already_recorded" />
    </Column>
  );
}
