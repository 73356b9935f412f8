import { type ReactNode, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormatsPanel } from './FormatsPanel';
import { SourceNotice } from './SourceNotice';
import { TextField } from '../../../../shared/forms/TextField';
import type { LocalFile } from '../../../../shared/services/files';
import { useServices } from '../../../../shared/services/useServices';
import { Card } from '../../../../shared/ui/Card';
import { Button } from '../../../../shared/ui/controls/Button';
import { ChipGroup } from '../../../../shared/ui/controls/ChipGroup';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import { ScrollContent } from '../../../../shared/ui/layout/ScrollContent';
import type { ImportFile } from '../../hooks/useImportFile';
import { ImportStepScreen } from '../ImportStepScreen';

interface SourceStepProps {
  file: ImportFile;
  pasteForm: UseFormReturn<{ text: string }>;
  /** Continues with the list that was already read. */
  onResume: () => void;
}

export function SourceStep({ file, pasteForm, onResume }: SourceStepProps): ReactNode {
  const { t } = useTranslation();
  const { filePicker, fileStore } = useServices();
  const hasText = pasteForm.formState.isDirty;
  const [source, setSource] = useState(hasText ? 'paste' : 'file');
  const isPasting = source === 'paste';

  function getFile(): Promise<LocalFile | null> {
    return isPasting
      ? fileStore.createTextFile(pasteForm.getValues('text'))
      : filePicker.pickSpreadsheet();
  }

  return (
    <ImportStepScreen
      step="source"
      footer={
        <>
          <SourceNotice file={file} onResume={onResume} />
          <Button
            icon={isPasting ? undefined : 'folder-open-outline'}
            label={t(isPasting ? 'imports.continue' : 'imports.source.chooseFile')}
            isDisabled={isPasting && !hasText}
            isLoading={file.isReading}
            onPress={() => void file.openFile(getFile)}
          />
        </>
      }
    >
      <ScrollContent>
        <ChipGroup
          isStretched
          label={t('imports.steps.source')}
          options={[
            { value: 'file', icon: 'document-outline', label: t('imports.source.file') },
            { value: 'paste', icon: 'clipboard-outline', label: t('imports.source.paste') },
          ]}
          value={source}
          onChange={setSource}
        />
        {isPasting ? (
          <Card>
            <TextField
              control={pasteForm.control}
              name="text"
              label={t('imports.source.pasteLabel')}
              hint={t('imports.source.pasteHint')}
              multiline
              scrollEnabled
              numberOfLines={6}
              autoCapitalize="none"
              autoCorrect={false}
              style={styles.pastedText}
            />
          </Card>
        ) : (
          <FormatsPanel />
        )}
        <Notice tone="info" message={t('imports.source.limits')} />
      </ScrollContent>
    </ImportStepScreen>
  );
}

const styles = StyleSheet.create({
  pastedText: { maxHeight: 180 },
});
