import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow } from './EntryRow';
import { LimitNotice } from './LimitNotice';
import { RecordList } from '../../../../shared/offline/components/RecordList';
import { Button } from '../../../../shared/ui/controls/Button';
import { Column } from '../../../../shared/ui/Stack';
import type { ImportReview } from '../../hooks/useImportReview';
import { ImportStepScreen } from '../ImportStepScreen';
import { SelectionBar } from '../SelectionBar';

interface LimitStepProps {
  review: ImportReview;
  onContinue: () => void;
}

/** Lets the lender choose the rows that fit the free plan. */
export function LimitStep({ review, onContinue }: LimitStepProps): ReactNode {
  const { t } = useTranslation();
  const { entries, newEntries, selectedEntries, capacity, setSelected } = review;
  const excessCount = selectedEntries.length - capacity;

  return (
    <ImportStepScreen
      step="limit"
      footer={
        <Button
          label={
            excessCount > 0
              ? t('imports.limit.excess', { count: excessCount })
              : t('imports.continue')
          }
          isDisabled={excessCount > 0 || selectedEntries.length === 0}
          onPress={onContinue}
        />
      }
    >
      <RecordList
        items={entries}
        renderRow={(entry) => <EntryRow {...entry} setSelected={setSelected} />}
        header={
          <Column gap="md">
            <LimitNotice capacity={capacity} />
            <SelectionBar
              items={newEntries}
              selectedItems={selectedEntries}
              setSelected={setSelected}
            />
          </Column>
        }
        emptyContent={null}
      />
    </ImportStepScreen>
  );
}
