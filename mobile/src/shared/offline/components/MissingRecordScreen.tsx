import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordsGate } from './RecordsGate';
import { getFailureMessage } from '../../api/failureMessages';
import { useAppSelector } from '../../store/storeHooks';
import { Placeholder } from '../../ui/feedback/Placeholder';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { selectRefusalCode } from '../account/accountSelectors';
import { selectUnsentWrites } from '../queue/queueSelectors';
import { isCreation } from '../writeTypes/writeTypes';

/** Replaces a detail screen or an editor whose record is not among the account's records. */
export function MissingRecordScreen({ recordId }: { recordId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refusalCode = useAppSelector((state) => {
    const creation = selectUnsentWrites(state).find(
      (write) => write.recordId === recordId && isCreation(write),
    );
    return creation && selectRefusalCode(state, creation);
  });

  return (
    <Screen header={<Header />}>
      <ScrollContent>
        <RecordsGate>
          {refusalCode ? (
            <Placeholder
              icon="alert-outline"
              title={t('sync.notSaved')}
              message={getFailureMessage(refusalCode, t)}
              action={{
                label: t('sync.review'),
                onPress: () => navigation.navigate('UnsentChanges'),
              }}
            />
          ) : (
            <Placeholder
              icon="help-outline"
              title={t('common.missingRecord.title')}
              message={t('common.missingRecord.deleted')}
            />
          )}
        </RecordsGate>
      </ScrollContent>
    </Screen>
  );
}
