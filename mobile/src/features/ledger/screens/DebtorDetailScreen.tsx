import { isUnpaidStatus } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '../../../shared/forms/FormDialog';
import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { selectDebtor } from '../../../shared/offline/account/accountSelectors';
import { MissingRecordScreen } from '../../../shared/offline/components/MissingRecordScreen';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Button } from '../../../shared/ui/controls/Button';
import { ButtonRow } from '../../../shared/ui/controls/ButtonRow';
import { Screen } from '../../../shared/ui/layout/Screen';
import { useOverlay } from '../../../shared/ui/overlays/useOverlay';
import { Column } from '../../../shared/ui/Stack';
import { DebtorCard } from '../../debtors/components/DebtorCard';
import { ClaimCard } from '../../debts/components/replies/ClaimCard';
import { useAddDebt } from '../../debts/hooks/useAddDebt';
import { listWaitingClaims } from '../../debts/model/claimSummary';
import { DebtorHeader } from '../components/DebtorHeader';
import { LedgerList } from '../components/LedgerList';
import { LumpSumForm } from '../components/LumpSumForm';
import { selectLedgerEntries, selectOpenDebtsOfDebtor } from '../model/ledgerSelectors';

/** Further waiting claims are hidden until a visible one is answered. */
const MAX_CLAIM_CARD_COUNT = 3;

export function DebtorDetailScreen({ route }: ScreenProps<'DebtorDetail'>): ReactNode {
  const { t } = useTranslation();
  const { debtorId } = route.params;
  const debtor = useAppSelector((state) => selectDebtor(state, debtorId));
  const openDebts = useAppSelector((state) => selectOpenDebtsOfDebtor(state, debtorId));
  const hasHistory = useAppSelector((state) => selectLedgerEntries(state, debtorId).length > 0);
  const addDebt = useAddDebt(debtorId);
  const [dialog, openDialog] = useOverlay();

  if (!debtor) {
    return <MissingRecordScreen recordId={debtorId} />;
  }

  const buttons = (
    <ButtonRow>
      {openDebts.some(({ status }) => isUnpaidStatus(status)) && (
        <Button icon="arrow-down" label={t('payments.gotPaid')} onPress={openDialog} />
      )}
      <Button variant="outline" icon="arrow-up" label={t('debts.add')} onPress={addDebt} />
    </ButtonRow>
  );

  return (
    <Screen
      header={<DebtorHeader debtor={debtor} />}
      footer={(hasHistory || openDebts.length > 0) && buttons}
    >
      <LedgerList
        debtorId={debtorId}
        header={
          <Column gap="md">
            <DebtorCard debtor={debtor} />
            {listWaitingClaims(openDebts)
              .slice(0, MAX_CLAIM_CARD_COUNT)
              .map((debt) => (
                <ClaimCard key={debt.id} debt={debt} hasDebtLink />
              ))}
          </Column>
        }
      />
      <FormDialog {...dialog} title={t('payments.gotPaid')}>
        <LumpSumForm debtor={debtor} onClose={dialog.onClose} />
      </FormDialog>
    </Screen>
  );
}
