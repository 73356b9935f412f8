import { useNavigation } from '@react-navigation/native';

import type { QueuedWrite } from '../../../shared/offline/writes';

/** Returns a function that reopens a refused write in its editor, or null if it has no editor. */
export function useCorrectWrite(write: QueuedWrite): (() => void) | null {
  const navigation = useNavigation();
  const { recordId, idempotencyKey: refusedKey } = write;

  if (write.status !== 'refused') {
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
    case 'updateSeries':
      return () => navigation.navigate('SeriesEditor', { seriesId: recordId, refusedKey });
    default:
      return null;
  }
}
