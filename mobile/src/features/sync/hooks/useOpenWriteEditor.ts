import { useNavigation } from '@react-navigation/native';

import { selectAccount } from '../../../shared/offline/account/accountSelectors';
import type { QueuedWrite } from '../../../shared/offline/queue/writes';
import { isCreation } from '../../../shared/offline/writeTypes/writeTypes';
import { useAppSelector } from '../../../shared/store/storeHooks';

/** Returns a function that reopens a refused write in its editor, or null if it has no editor. */
export function useOpenWriteEditor(write: QueuedWrite): (() => void) | null {
  const navigation = useNavigation();
  const { recordId, idempotencyKey: refusedKey } = write;

  const { debts, debtors, series } = useAppSelector(selectAccount);
  const hasRecord =
    isCreation(write) || [debts, debtors, series].some((table) => recordId in table);

  if (write.status !== 'refused' || !hasRecord) {
    return null;
  }
  switch (write.type) {
    case 'createDebt':
      return () => navigation.navigate('DebtEditor', { refusedKey });
    case 'updateDebt':
      return () => navigation.navigate('DebtEditor', { debtId: recordId, refusedKey });
    case 'createDebtor':
      return () => navigation.navigate('DebtorEditor', { refusedKey });
    case 'updateDebtor':
      return () => navigation.navigate('DebtorEditor', { debtorId: recordId, refusedKey });
    case 'createReceiptDebts':
      return () => navigation.navigate('Receipt', { refusedKey });
    case 'updateSeries':
      return () => navigation.navigate('SeriesEditor', { seriesId: recordId, refusedKey });
    default:
      return null;
  }
}
