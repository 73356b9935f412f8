import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectOmittedBalances } from './accountSelectors';
import { RecordsGate } from './RecordsGate';
import { useAppSelector } from '../store/storeHooks';
import { Placeholder } from '../ui/feedback/Placeholder';
import { Header } from '../ui/layout/Header';
import { Screen } from '../ui/layout/Screen';
import { ScrollContent } from '../ui/layout/ScrollContent';

/** Replaces a detail screen or an editor whose record is not among the account's records. */
export function MissingRecordScreen(): ReactNode {
  const { t } = useTranslation();
  const reason = useAppSelector(selectOmittedBalances) ? 'notStored' : 'deleted';

  return (
    <Screen header={<Header />}>
      <ScrollContent>
        <RecordsGate>
          <Placeholder
            icon="help-outline"
            title={t('common.missingRecord.title')}
            message={t(`common.missingRecord.${reason}`)}
          />
        </RecordsGate>
      </ScrollContent>
    </Screen>
  );
}
