import { getDifferenceMinor } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from './AmountRow';
import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { Icon } from '../../../../shared/ui/Icon';
import { Panel } from '../../../../shared/ui/lists/Panel';
import { ToggleRow } from '../../../../shared/ui/lists/ToggleRow';
import type { SplitFlow } from '../../hooks/useSplitFlow';

/** Edits the parts of the total that are not items, and who pays them. */
export function ChargesPanel({ flow: { state, setSplit } }: { flow: SplitFlow }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { split } = state;
  const { currency } = split;
  const chargesAndTipMinor = split.chargesMinor + split.tipMinor;
  const differenceMinor = getDifferenceMinor(split);

  return (
    <Panel>
      <AmountRow
        label={t('splits.charges')}
        leading={<Icon name="pricetag-outline" />}
        amountMinor={split.chargesMinor}
        currency={currency}
        onChange={(chargesMinor) => setSplit({ ...split, chargesMinor })}
      />
      {chargesAndTipMinor !== 0 && (
        <ToggleRow
          icon="people-outline"
          label={t('splits.shareCharges', { amount: formatMoney(chargesAndTipMinor, currency) })}
          isOn={split.sharesCharges}
          onChange={(sharesCharges) => setSplit({ ...split, sharesCharges })}
        />
      )}
      {differenceMinor !== 0 && (
        <ToggleRow
          icon="help-circle-outline"
          label={t('splits.shareDifference', { amount: formatMoney(differenceMinor, currency) })}
          isOn={split.sharesDifference}
          onChange={(sharesDifference) => setSplit({ ...split, sharesDifference })}
        />
      )}
    </Panel>
  );
}
