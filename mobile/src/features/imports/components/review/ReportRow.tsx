import type { ImportProblem, ImportWarning } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../../shared/ui/IconTile';
import { ListRow } from '../../../../shared/ui/lists/ListRow';
import { RowText } from '../../../../shared/ui/lists/RowText';

export type ReportItem = (ImportProblem | ImportWarning) & { id: string };

/** Says why a row of the file is left out, or which of its values is changed. */
export function ReportRow({ report }: { report: ReportItem }): ReactNode {
  const { t } = useTranslation();
  const { rowNumber, value, code } = report;

  return (
    <ListRow>
      <IconTile icon="warning-outline" tone="warning" />
      <RowText
        title={t('imports.review.rowNumber', { number: rowNumber })}
        subtitle={value && t('common.quotation', { text: value })}
        caption={t(`imports.reasons.${code}`)}
      />
    </ListRow>
  );
}
