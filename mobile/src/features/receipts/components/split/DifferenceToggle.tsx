import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SplitProps } from './SplitProps';
import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { AppText } from '../../../../shared/ui/AppText';
import { Toggle } from '../../../../shared/ui/controls/Toggle';
import { Column, Row } from '../../../../shared/ui/Stack';
import { getDifferenceMinor } from '../../model/receiptSplit';

/** Toggles `split.sharesDifference`. Renders nothing if `getDifferenceMinor(split)` is 0. */
export function DifferenceToggle({ split, onChange }: SplitProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const differenceMinor = getDifferenceMinor(split);

  if (differenceMinor === 0) {
    return null;
  }
  const label = t('receipts.shareDifference', {
    amount: formatMoney(differenceMinor, split.currency),
  });

  return (
    <Row>
      <Column isFlexible>
        <AppText variant="small">{label}</AppText>
      </Column>
      <Toggle
        label={label}
        isOn={split.sharesDifference}
        onChange={(sharesDifference) => onChange({ ...split, sharesDifference })}
      />
    </Row>
  );
}
