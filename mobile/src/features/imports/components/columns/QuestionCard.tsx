import type { ImportQuestion } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipField } from '../../../../shared/forms/ChipField';
import { Card } from '../../../../shared/ui/Card';
import type { ChoiceQuestion } from '../../model/importAnswers';

interface QuestionCardProps {
  question: ImportQuestion & { field: ChoiceQuestion['field'] | 'sheet' };
  answer: string | undefined;
  onAnswer: (answer: string) => void;
}

export function QuestionCard({ question, answer = '', onAnswer }: QuestionCardProps): ReactNode {
  const { t } = useTranslation();
  const { field, options, sample = '' } = question;

  function getOptionLabel(option: string): string {
    switch (field) {
      case 'dateOrder':
        return t(`imports.options.${option === 'dmy' ? 'dayFirst' : 'monthFirst'}`);
      case 'decimalSeparator':
        return t(`imports.options.${option === '.' ? 'point' : 'comma'}`);
      default:
        return option;
    }
  }

  return (
    <Card>
      <ChipField
        label={t(`imports.questions.${field}`, { sample })}
        options={options.map((value) => ({ value, label: getOptionLabel(value) }))}
        value={answer}
        onChange={onAnswer}
      />
    </Card>
  );
}
