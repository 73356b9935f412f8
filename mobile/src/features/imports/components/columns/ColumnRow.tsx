import { IMPORT_FIELDS, type ImportColumn, type ImportField } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../../../shared/text/joinDetails';
import { Badge } from '../../../../shared/ui/Badge';
import { Icon } from '../../../../shared/ui/Icon';
import { ListRow } from '../../../../shared/ui/lists/ListRow';
import { RowText } from '../../../../shared/ui/lists/RowText';
import { PickerSheet } from '../../../../shared/ui/overlays/PickerSheet';
import { useOverlay } from '../../../../shared/ui/overlays/useOverlay';
import { Row } from '../../../../shared/ui/Stack';

const FIELD_OPTIONS = ['ignored', ...IMPORT_FIELDS] as const;

interface ColumnRowProps {
  column: ImportColumn;
  columnNumber: number;
  onChange: (field: ImportField | null) => void;
}

export function ColumnRow({ column, columnNumber, onChange }: ColumnRowProps): ReactNode {
  const { t } = useTranslation();
  const [sheet, openSheet] = useOverlay();
  const title = column.header ?? t('imports.columns.unnamed', { number: columnNumber });
  const selectedId = column.field ?? 'ignored';

  return (
    <>
      <ListRow onPress={openSheet}>
        <RowText title={title} subtitle={joinDetails(column.samples)}>
          <Row gap="xs">
            <Badge
              tone={column.field ? 'accent' : 'neutral'}
              label={t(`imports.fields.${selectedId}`)}
            />
            <Icon name="chevron-down" size={16} />
          </Row>
        </RowText>
      </ListRow>
      <PickerSheet
        {...sheet}
        title={title}
        searchLabel={t('imports.columns.search')}
        options={FIELD_OPTIONS.map((id) => ({ id, title: t(`imports.fields.${id}`) }))}
        selectedId={selectedId}
        onSelect={(id) => onChange(id === 'ignored' ? null : id)}
      />
    </>
  );
}
