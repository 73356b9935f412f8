import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useDiscardGuard } from '../../../shared/forms/useDiscardGuard';
import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { useRefusedWrite } from '../../../shared/offline/queue/useRefusedWrite';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import { ColumnsStep } from '../components/columns/ColumnsStep';
import { IMPORT_STEPS, type ImportStep } from '../components/ImportStepScreen';
import { ImportReviewStep } from '../components/review/ImportReviewStep';
import { LimitStep } from '../components/review/LimitStep';
import { SourceStep } from '../components/source/SourceStep';
import { useImportFile } from '../hooks/useImportFile';
import { useImportReview } from '../hooks/useImportReview';
import { useSaveImport } from '../hooks/useSaveImport';
import { useSelectionOverrides } from '../hooks/useSelectionOverrides';
import { restorePreview } from '../model/importWrites';

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactNode {
  const queuedWrite = useRefusedWrite(route.params.refusedKey);
  const refusedWrite = queuedWrite?.type === 'createDebtBatch' ? queuedWrite : undefined;
  const [restoredPreview] = useState(() => refusedWrite && restorePreview(refusedWrite));
  const [step, setStep] = useState<ImportStep>(refusedWrite ? 'review' : 'source');
  const pasteForm = useForm({ defaultValues: { text: '' } });
  const selection = useSelectionOverrides();
  const file = useImportFile(() => {
    selection.resetSelection();
    setStep('columns');
  });

  const preview = restoredPreview ?? file.content?.preview;
  const review = useImportReview(preview?.rows, selection);
  const submitWrite = useSubmitWrite();
  const exceedsPlan = review.newEntries.length > review.capacity;

  const steps = IMPORT_STEPS.filter((name) => name !== 'limit' || exceedsPlan);
  // An upgrade removes the limit step while it is shown.
  const currentStep = steps.includes(step) ? step : 'review';
  const previousStep = refusedWrite ? undefined : steps[steps.indexOf(currentStep) - 1];
  const saveAndLeave = useDiscardGuard(
    pasteForm.formState.isDirty || file.content !== null,
    previousStep && (() => setStep(previousStep)),
  );

  const saveImport = useSaveImport(refusedWrite, (write) => {
    const importedDebtIds = write.debts.map(({ id }) => id);
    saveAndLeave(
      () => submitWrite(write, refusedWrite?.idempotencyKey),
      () => navigation.replace('StartReminders', { importedDebtIds }),
    );
  });

  if (currentStep === 'source' || !preview) {
    return <SourceStep file={file} pasteForm={pasteForm} onResume={() => setStep('columns')} />;
  }
  switch (currentStep) {
    case 'columns':
      return (
        <ColumnsStep file={file} onContinue={() => setStep(exceedsPlan ? 'limit' : 'review')} />
      );
    case 'limit':
      return <LimitStep review={review} onContinue={() => setStep('review')} />;
    case 'review':
      return (
        <ImportReviewStep
          preview={preview}
          review={review}
          refusedWrite={refusedWrite}
          onSave={() => saveImport(review.selectedEntries)}
        />
      );
  }
}
