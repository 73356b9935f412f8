import { type DebtFields, getSplitTotalMinor, sumAmounts } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftRow } from './DraftRow';
import { GroupSettingsCard } from './GroupSettingsCard';
import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { useRuleContext } from '../../../../shared/offline/account/useRuleContext';
import { RefusalNotice } from '../../../../shared/offline/components/RefusalNotice';
import { selectIsOffline } from '../../../../shared/offline/sync/syncStatusSlice';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { AppText } from '../../../../shared/ui/AppText';
import { Button } from '../../../../shared/ui/controls/Button';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import { IconTile } from '../../../../shared/ui/IconTile';
import { ScrollContent } from '../../../../shared/ui/layout/ScrollContent';
import { ListRow } from '../../../../shared/ui/lists/ListRow';
import { Panel } from '../../../../shared/ui/lists/Panel';
import { RowText } from '../../../../shared/ui/lists/RowText';
import { useSaveDrafts } from '../../hooks/useSaveDrafts';
import type { SplitFlow } from '../../hooks/useSplitFlow';
import { isEmailedOnSave } from '../../model/draftDebts';
import { hasPhoto } from '../../model/splitState';
import type { SplitWrite } from '../../model/splitWrites';
import { DeletedDebtorNotice } from '../DeletedDebtorNotice';
import { StepScreen } from '../StepScreen';

interface ReviewStepProps {
  flow: SplitFlow;
  onEditDraft: (fields: DebtFields) => void;
  onSave: (write: SplitWrite) => void;
}

export function ReviewStep({ flow, onEditDraft, onSave }: ReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const getRuleContext = useRuleContext();
  const isOffline = useAppSelector(selectIsOffline);
  const { isSaving, saveDrafts } = useSaveDrafts(flow, onSave);

  const { split, editsByDebtorId } = flow.state;
  const drafts = flow.getDrafts();
  const emailCount = drafts.filter((draft) => isEmailedOnSave(draft, getRuleContext())).length;
  const totalMinor = getSplitTotalMinor(split);
  const lenderMinor = Math.max(totalMinor - sumAmounts(drafts.map(({ fields }) => fields)), 0);
  const emailTime = isOffline ? 'onceOnline' : 'now';

  const footer = (
    <>
      <AppText variant="small" color="secondaryText" isCentered>
        {emailCount > 0
          ? t(`splits.emails.${emailTime}`, { count: emailCount })
          : t('splits.emails.none')}
      </AppText>
      <Button
        icon="checkmark"
        label={t('splits.saveDebts', { count: drafts.length })}
        onPress={saveDrafts}
        isDisabled={drafts.length === 0}
        isLoading={isSaving}
      />
    </>
  );

  return (
    <StepScreen step="review" footer={footer}>
      <ScrollContent>
        <RefusalNotice write={flow.refusedWrite} />
        <DeletedDebtorNotice flow={flow} />
        <GroupSettingsCard flow={flow} />
        <Panel>
          <ListRow onPress={() => flow.updateState({ step: 'split' })}>
            <IconTile icon="receipt-outline" size={40} />
            <RowText
              title={t('splits.totalAmount', { amount: formatMoney(totalMinor, split.currency) })}
              caption={t('splits.ownShare', { amount: formatMoney(lenderMinor, split.currency) })}
            >
              <AppText variant="strongSmall" color="accentText">
                {t('splits.change')}
              </AppText>
            </RowText>
          </ListRow>
          {drafts.map((draft) => (
            <DraftRow
              key={draft.fields.debtorId}
              draft={draft}
              edit={editsByDebtorId[draft.fields.debtorId]}
              onEdit={() => onEditDraft(draft.fields)}
            />
          ))}
        </Panel>
        <Notice
          tone="info"
          message={t(hasPhoto(flow.state) ? 'splits.reviewHint' : 'splits.reviewHintNoPhoto')}
        />
      </ScrollContent>
    </StepScreen>
  );
}
