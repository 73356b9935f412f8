import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../../shared/ui/IconTile';
import { ListRow } from '../../../../shared/ui/lists/ListRow';
import { Panel } from '../../../../shared/ui/lists/Panel';
import { RowText } from '../../../../shared/ui/lists/RowText';

const FORMATS = [
  { format: 'table', icon: 'grid-outline' },
  { format: 'splitwise', icon: 'people-outline' },
  { format: 'dueleaf', icon: 'leaf-outline' },
] as const;

export function FormatsPanel(): ReactNode {
  const { t } = useTranslation();

  return (
    <Panel>
      {FORMATS.map(({ format, icon }) => (
        <ListRow key={format}>
          <IconTile icon={icon} />
          <RowText
            title={t(`imports.formats.${format}.title`)}
            caption={t(`imports.formats.${format}.hint`)}
          />
        </ListRow>
      ))}
    </Panel>
  );
}
