import { sumAmounts } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldComparisonRow } from './FieldComparisonRow';
import { selectAccount, selectRuleContext } from '../../../shared/offline/account/accountSelectors';
import { findConflict, hasCompetingValues } from '../../../shared/offline/queue/conflicts';
import { confirmWriteAgain, keepNewValues } from '../../../shared/offline/queue/resolveConflict';
import type { QueuedWrite } from '../../../shared/offline/queue/writes';
import { useAppDispatch, useAppSelector } from '../../../shared/store/storeHooks';
import { Button } from '../../../shared/ui/controls/Button';
import { ButtonRow } from '../../../shared/ui/controls/ButtonRow';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { Panel } from '../../../shared/ui/lists/Panel';
import { useFormatContext } from '../hooks/useFormatContext';
import { compareFields, predictConfirmation } from '../model/describeConflict';

/** Shows how the record of `write` has changed, and lets the lender decide. */
export function ConflictResolution({ write }: { write: QueuedWrite }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const ruleContext = useAppSelector(selectRuleContext);
  const formatContext = useFormatContext(write);

  const conflict = findConflict(write, account);
  if (!conflict) {
    return null;
  }

  const comparisons = compareFields(conflict, formatContext);
  const confirmation = predictConfirmation(write, account, ruleContext);
  const payments = confirmation?.newPayments ?? [];
  const [payment] = payments;
  const isChoice = hasCompetingValues(conflict);

  return (
    <>
      {comparisons.length > 0 && (
        <Panel>
          {comparisons.map((comparison) => (
            <FieldComparisonRow key={comparison.name} {...comparison} />
          ))}
        </Panel>
      )}
      {payment && (
        <Notice
          tone="info"
          message={t('sync.conflict.payment', {
            amount: formatContext.formatMoney(sumAmounts(payments), payment.currency),
            name: account.debts[payment.debtId]?.debtorName,
            date: formatContext.formatDay(payment.paidDate),
          })}
        />
      )}
      {(isChoice || confirmation) && (
        <ButtonRow>
          {isChoice && (
            <Button
              variant="outline"
              label={t('sync.conflict.keepNew')}
              onPress={() => dispatch(keepNewValues(write, account))}
            />
          )}
          {confirmation && (
            <Button
              label={t(isChoice ? 'sync.conflict.useOwn' : 'sync.conflict.confirm')}
              onPress={() => dispatch(confirmWriteAgain(write, account))}
            />
          )}
        </ButtonRow>
      )}
    </>
  );
}
