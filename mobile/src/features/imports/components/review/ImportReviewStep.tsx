import type { ImportPreview } from '@dueleaf/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow } from './EntryRow';
import { ImportSummaryCard } from './ImportSummaryCard';
import { LimitNotice } from './LimitNotice';
import { ProposalCard } from './ProposalCard';
import { type ReportItem, ReportRow } from './ReportRow';
import { selectAreRecordsLoaded } from '../../../../shared/offline/account/accountSelectors';
import { RecordList } from '../../../../shared/offline/components/RecordList';
import { RefusalNotice } from '../../../../shared/offline/components/RefusalNotice';
import type { QueuedWrite } from '../../../../shared/offline/queue/writes';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { Button } from '../../../../shared/ui/controls/Button';
import { FilterChips } from '../../../../shared/ui/controls/FilterChips';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import { Placeholder } from '../../../../shared/ui/feedback/Placeholder';
import { Column } from '../../../../shared/ui/Stack';
import type { ImportReview } from '../../hooks/useImportReview';
import type { ImportEntry } from '../../model/importEntries';
import { ImportStepScreen } from '../ImportStepScreen';
import { SelectionBar } from '../SelectionBar';

const LIST_NAMES = ['rows', 'problems', 'warnings'] as const;

interface ImportReviewStepProps {
  preview: ImportPreview;
  review: ImportReview;
  refusedWrite: QueuedWrite | undefined;
  onSave: () => void;
}

export function ImportReviewStep({
  preview,
  review,
  refusedWrite,
  onSave,
}: ImportReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { entries, newEntries, selectedEntries, capacity, setSelected } = review;
  // Duplicates and existing debtors are unknown until the first pull.
  const areRecordsLoaded = useAppSelector(selectAreRecordsLoaded);
  const listNames = LIST_NAMES.filter((name) => preview[name].length > 0);
  const [listName, setListName] = useState(listNames[0] ?? 'rows');

  const count = selectedEntries.length;
  const duplicateCount = entries.length - newEntries.length;
  const items: (ImportEntry | ReportItem)[] =
    listName === 'rows'
      ? entries
      : preview[listName].map((report, index) => ({ ...report, id: `${listName}/${index}` }));

  return (
    <ImportStepScreen
      step="review"
      footer={
        <Button
          label={
            count === 0 ? t('imports.review.nothingSelected') : t('imports.review.save', { count })
          }
          isDisabled={count === 0}
          isLoading={!areRecordsLoaded}
          onPress={onSave}
        />
      }
    >
      <RecordList
        items={items}
        renderRow={(item) =>
          'code' in item ? (
            <ReportRow report={item} />
          ) : (
            <EntryRow {...item} setSelected={setSelected} />
          )
        }
        header={
          <Column gap="sm">
            <RefusalNotice write={refusedWrite} />
            {count > 0 && <ImportSummaryCard selectedEntries={selectedEntries} />}
            {count > capacity && <LimitNotice capacity={capacity} />}
            {preview.isProposal && <ProposalCard netBalances={preview.netBalances} />}
            {preview.isEncodingGuessed && (
              <Notice tone="warning" message={t('imports.review.guessedEncoding')} />
            )}
            {duplicateCount > 0 && (
              <Notice
                tone="info"
                message={t('imports.review.duplicates', { count: duplicateCount })}
              />
            )}
            {listNames.some((name) => name !== 'rows') && (
              <FilterChips
                label={t('imports.steps.review')}
                options={listNames.map((name) => ({
                  value: name,
                  label: t(`imports.review.lists.${name}`, { total: preview[name].length }),
                  icon: name === 'rows' ? undefined : 'warning-outline',
                }))}
                value={listName}
                onChange={setListName}
              />
            )}
            {listName === 'rows' && (
              <SelectionBar
                items={newEntries}
                selectedItems={selectedEntries}
                setSelected={setSelected}
              />
            )}
          </Column>
        }
        emptyContent={
          <Placeholder
            icon="document-outline"
            title={t('imports.review.empty.title')}
            message={t('imports.review.empty.message')}
          />
        }
      />
    </ImportStepScreen>
  );
}
