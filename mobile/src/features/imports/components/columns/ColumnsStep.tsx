import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnRow } from './ColumnRow';
import { QuestionCard } from './QuestionCard';
import { Button } from '../../../../shared/ui/controls/Button';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import { GroupHeading } from '../../../../shared/ui/GroupHeading';
import { ScrollContent } from '../../../../shared/ui/layout/ScrollContent';
import { Panel } from '../../../../shared/ui/lists/Panel';
import type { ImportFile } from '../../hooks/useImportFile';
import { getImportFailureMessage } from '../../model/getImportFailureMessage';
import { assignColumn } from '../../model/importAnswers';
import { ImportStepScreen } from '../ImportStepScreen';

interface ColumnsStepProps {
  file: ImportFile;
  onContinue: () => void;
}

export function ColumnsStep({ file, onContinue }: ColumnsStepProps): ReactNode {
  const { t } = useTranslation();
  const { content, failureCode, isReading, submitAnswers } = file;
  if (!content) {
    return null;
  }

  const { preview, questions, answers } = content;
  const { columns, sheets } = preview;
  const lacksColumns = preview.questions.some(({ field }) => field === 'columns');

  return (
    <ImportStepScreen
      step="columns"
      footer={
        <>
          {failureCode && <Notice tone="error" message={getImportFailureMessage(failureCode, t)} />}
          {lacksColumns && <Notice tone="warning" message={t('imports.columns.missing')} />}
          <Button
            label={t('imports.continue')}
            isDisabled={preview.questions.length > 0}
            isLoading={isReading}
            onPress={onContinue}
          />
        </>
      }
    >
      <ScrollContent>
        {sheets.length > 1 && (
          <QuestionCard
            question={{ field: 'sheet', options: sheets }}
            answer={preview.sheet ?? undefined}
            onAnswer={(sheet) => submitAnswers({ sheet })}
          />
        )}
        {questions.map((question) => (
          <QuestionCard
            key={question.field}
            question={question}
            answer={answers[question.field]}
            onAnswer={(answer) => submitAnswers({ [question.field]: answer })}
          />
        ))}
        {columns.length > 0 && (
          <>
            <GroupHeading title={t('imports.columns.title')} />
            <Panel>
              {columns.map((column, index) => (
                <ColumnRow
                  key={index}
                  column={column}
                  columnNumber={index + 1}
                  onChange={(field) =>
                    submitAnswers({ columns: assignColumn(columns, index, field) })
                  }
                />
              ))}
            </Panel>
          </>
        )}
      </ScrollContent>
    </ImportStepScreen>
  );
}
