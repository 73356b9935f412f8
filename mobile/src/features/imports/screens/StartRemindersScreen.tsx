import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '../../../shared/forms/useDiscardGuard';
import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { useRuleContext } from '../../../shared/offline/account/useRuleContext';
import { RecordList } from '../../../shared/offline/components/RecordList';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import { selectForecastRecords } from '../../../shared/reminders/forecastSendTimes';
import { useServices } from '../../../shared/services/useServices';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Button } from '../../../shared/ui/controls/Button';
import { ButtonRow } from '../../../shared/ui/controls/ButtonRow';
import { Placeholder } from '../../../shared/ui/feedback/Placeholder';
import { Header } from '../../../shared/ui/layout/Header';
import { Screen } from '../../../shared/ui/layout/Screen';
import { BottomSheet } from '../../../shared/ui/overlays/BottomSheet';
import { Column } from '../../../shared/ui/Stack';
import { CandidatePreview } from '../components/reminders/CandidatePreview';
import { CandidateRow } from '../components/reminders/CandidateRow';
import { ReminderOverview } from '../components/reminders/ReminderOverview';
import { SelectionBar } from '../components/SelectionBar';
import { useReminderCandidates } from '../hooks/useReminderCandidates';
import { useSelectionOverrides } from '../hooks/useSelectionOverrides';
import {
  buildReminderItems,
  countDeferredDebtors,
  type ReminderCandidate,
} from '../model/reminderCandidates';

export function StartRemindersScreen({
  navigation,
  route,
}: ScreenProps<'StartReminders'>): ReactNode {
  const { t } = useTranslation();
  const { importedDebtIds } = route.params;
  const { generateUuid } = useServices();
  const isFocused = useIsFocused();
  const submitWrite = useSubmitWrite();
  const { candidates, importedCount, unreachableCount } = useReminderCandidates(importedDebtIds);
  const { overrides, setSelected } = useSelectionOverrides();
  const saveAndLeave = useDiscardGuard(overrides.size > 0);
  const getRuleContext = useRuleContext();
  const { messageCounts } = useAppSelector(selectForecastRecords);
  const [previewedCandidate, setPreviewedCandidate] = useState<ReminderCandidate | null>(null);

  // Without `importedDebtIds`, the list includes debts for which the lender chose no reminders.
  const isSelected = ({ id }: ReminderCandidate): boolean =>
    overrides.get(id) ?? importedDebtIds !== undefined;
  const selectedCandidates = candidates.filter(isSelected);
  const count = selectedCandidates.length;
  const deferredCount = countDeferredDebtors(selectedCandidates, messageCounts, getRuleContext());

  function showDebts(): void {
    navigation.popTo('Tabs', { screen: 'Debts' });
  }

  function startReminders(): void {
    const items = buildReminderItems(selectedCandidates);
    saveAndLeave(
      () => submitWrite({ type: 'startReminders', recordId: generateUuid(), items }),
      showDebts,
    );
  }

  return (
    <Screen
      header={<Header title={t('reminders.title')} />}
      footer={
        candidates.length === 0 ? (
          <Button label={t('common.done')} onPress={showDebts} />
        ) : (
          <ButtonRow>
            <Button
              variant="neutral"
              label={t('imports.reminders.skip')}
              onPress={() => saveAndLeave(() => true, showDebts)}
            />
            <Button
              label={t('imports.reminders.start', { count })}
              isDisabled={count === 0}
              onPress={startReminders}
            />
          </ButtonRow>
        )
      }
    >
      <RecordList
        items={candidates}
        renderRow={(candidate) => (
          <CandidateRow
            candidate={candidate}
            isSelected={isSelected(candidate)}
            mayBeDeferred={deferredCount > 0}
            setSelected={setSelected}
            onPreview={setPreviewedCandidate}
          />
        )}
        header={
          <Column gap="md">
            <ReminderOverview
              importedCount={importedCount}
              unreachableCount={unreachableCount}
              deferredCount={deferredCount}
            />
            <SelectionBar
              items={candidates}
              selectedItems={selectedCandidates}
              setSelected={setSelected}
            />
          </Column>
        }
        emptyContent={
          importedCount !== 0 && (
            <Placeholder
              icon="notifications-off-outline"
              title={t('imports.reminders.empty.title')}
              message={t('imports.reminders.empty.message')}
            />
          )
        }
      />
      <BottomSheet
        title={t('reminders.message.title')}
        isVisible={isFocused && previewedCandidate !== null}
        onClose={() => setPreviewedCandidate(null)}
      >
        {previewedCandidate && (
          <CandidatePreview
            candidate={previewedCandidate}
            selectedCandidates={selectedCandidates}
          />
        )}
      </BottomSheet>
    </Screen>
  );
}
