import { listSplitDebtorIds } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectAccount, selectDebtors } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { ActionRow } from '../../../shared/ui/lists/ActionRow';
import { PickerSheet } from '../../../shared/ui/overlays/PickerSheet';
import { useOverlay } from '../../../shared/ui/overlays/useOverlay';
import { formatMainAddress } from '../../debtors/model/formatMainAddress';
import type { SplitFlow } from '../hooks/useSplitFlow';
import { replaceParticipant, toggleParticipant } from '../model/splitEdits';
import { findSplitDebtor } from '../model/splitState';

/** Offers to transfer or remove the share of a participant who was deleted on another device. */
export function DeletedDebtorNotice({ flow: { state, setSplit } }: { flow: SplitFlow }): ReactNode {
  const { t } = useTranslation();
  const debtorsById = useAppSelector((rootState) => selectAccount(rootState).debtors);
  const debtors = useAppSelector(selectDebtors);
  const [sheet, openSheet] = useOverlay();
  const { split } = state;

  const deletedId = listSplitDebtorIds(split).find(
    (id) => !findSplitDebtor(state, debtorsById, id),
  );
  if (!deletedId) {
    return null;
  }

  const options = debtors
    .filter(({ id }) => !split.participantIds.includes(id))
    .map((debtor) => ({ id: debtor.id, title: debtor.name, subtitle: formatMainAddress(debtor) }));

  return (
    <>
      <Notice
        tone="warning"
        message={t('splits.deleted.message')}
        action={{ label: t('splits.deleted.action'), onPress: openSheet }}
      />
      <PickerSheet
        {...sheet}
        hasAvatars
        title={t('splits.deleted.title')}
        searchLabel={t('debtors.search')}
        options={options}
        selectedId={undefined}
        onSelect={(id) => setSplit(replaceParticipant(split, deletedId, id))}
        header={
          <ActionRow
            icon="person-remove-outline"
            label={t('splits.deleted.remove')}
            onPress={() => {
              sheet.onClose();
              setSplit(toggleParticipant(split, deletedId));
            }}
          />
        }
      />
    </>
  );
}
