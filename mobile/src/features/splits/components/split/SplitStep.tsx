import { SPLIT_MODES } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from './AmountRow';
import { ChargesPanel } from './ChargesPanel';
import { ExactAmountsPanel } from './ExactAmountsPanel';
import { ItemsPanel } from './ItemsPanel';
import { PhotoRow } from './PhotoRow';
import { ShareCountsPanel } from './ShareCountsPanel';
import { SplitFooter } from './SplitFooter';
import { TotalFields } from './TotalFields';
import { ChipField } from '../../../../shared/forms/ChipField';
import { Card } from '../../../../shared/ui/Card';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import { Icon } from '../../../../shared/ui/Icon';
import { ScrollContent } from '../../../../shared/ui/layout/ScrollContent';
import { Panel } from '../../../../shared/ui/lists/Panel';
import type { SplitFlow } from '../../hooks/useSplitFlow';
import { useTotalForm } from '../../hooks/useTotalForm';
import { DeletedDebtorNotice } from '../DeletedDebtorNotice';
import { ParticipantsField } from '../people/ParticipantsField';
import { StepScreen } from '../StepScreen';

export function SplitStep({ flow }: { flow: SplitFlow }): ReactNode {
  const { t } = useTranslation();
  const totalForm = useTotalForm(flow);
  const { split, scanErrorMessage } = flow.state;

  return (
    <StepScreen
      step="split"
      footer={<SplitFooter flow={flow} validateTotal={totalForm.validateTotal} />}
    >
      <ScrollContent>
        {scanErrorMessage && <Notice tone="warning" message={scanErrorMessage} />}
        <DeletedDebtorNotice flow={flow} />
        <Panel>
          <TotalFields form={totalForm} state={flow.state} />
          <PhotoRow flow={flow} />
          <AmountRow
            label={t('splits.tip')}
            leading={<Icon name="heart-outline" />}
            amountMinor={split.tipMinor}
            currency={split.currency}
            onChange={(tipMinor) => flow.setSplit({ ...split, tipMinor })}
          />
        </Panel>
        <Card>
          <ParticipantsField flow={flow} />
          <ChipField
            label={t('splits.mode')}
            hint={split.mode === 'shares' ? t('splits.sharesHint') : undefined}
            options={SPLIT_MODES.map((value) => ({ value, label: t(`splits.modes.${value}`) }))}
            value={split.mode}
            onChange={(mode) => flow.setSplit({ ...split, mode })}
          />
        </Card>
        {split.mode === 'shares' && <ShareCountsPanel flow={flow} />}
        {split.mode === 'exact' && <ExactAmountsPanel flow={flow} />}
        {(split.mode === 'items' || split.items.length > 0) && <ItemsPanel flow={flow} />}
        {split.mode === 'items' && split.items.length > 0 && <ChargesPanel flow={flow} />}
      </ScrollContent>
    </StepScreen>
  );
}
