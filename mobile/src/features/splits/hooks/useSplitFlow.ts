import { type BillSplit, debtFieldsSchema, LENDER_ID } from '@dueleaf/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { StackParams } from '../../../shared/navigation/routeParams';
import {
  selectAccount,
  selectDebtsByDebtor,
} from '../../../shared/offline/account/accountSelectors';
import { useRuleContext } from '../../../shared/offline/account/useRuleContext';
import { useRefusedWrite } from '../../../shared/offline/queue/useRefusedWrite';
import type { QueuedWrite } from '../../../shared/offline/queue/writes';
import { useServices } from '../../../shared/services/useServices';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { selectLastTone } from '../../debts/model/reminderChoice';
import { createDrafts, type DraftDebt } from '../model/draftDebts';
import { createSplitState, findSplitDebtor, type SplitState } from '../model/splitState';
import {
  buildSplitWrite,
  isSplitWrite,
  restoreSplitState,
  type SplitWrite,
} from '../model/splitWrites';

export interface SplitFlow {
  state: SplitState;
  /** The title of a split whose `settings.title` is blank. */
  defaultTitle: string;
  refusedWrite: (QueuedWrite & SplitWrite) | undefined;
  updateState: (changes: Partial<SplitState>) => void;
  setSplit: (split: BillSplit) => void;
  getName: (participantId: string) => string;
  /** Returns the drafts as of the current time. */
  getDrafts: () => DraftDebt[];
  buildWrite: (receiptId: string | undefined) => SplitWrite;
}

export function useSplitFlow({ refusedKey, startsWithScan }: StackParams['Split']): SplitFlow {
  const { t } = useTranslation();
  const { generateUuid } = useServices();
  const { today } = useLocalTime();
  const { formatDay } = useFormatters();
  const getRuleContext = useRuleContext();
  const { debtors, user } = useAppSelector(selectAccount);
  const debtsByDebtorId = useAppSelector(selectDebtsByDebtor);
  const lastTone = useAppSelector(selectLastTone);
  const queuedWrite = useRefusedWrite(refusedKey);
  const refusedWrite = queuedWrite && isSplitWrite(queuedWrite) ? queuedWrite : undefined;

  const [state, setState] = useState((): SplitState => {
    if (refusedWrite) {
      return restoreSplitState(refusedWrite, { debtors, debtsByDebtorId }, getRuleContext());
    }
    const step = startsWithScan ? 'capture' : 'split';
    return { ...createSplitState(today, user.homeCurrency, lastTone), step };
  });

  const defaultTitle = t('splits.defaultTitle', { date: formatDay(today) });
  const title = debtFieldsSchema.shape.title.safeParse(state.settings.title).data ?? defaultTitle;
  const titledState = { ...state, settings: { ...state.settings, title } };

  function updateState(changes: Partial<SplitState>): void {
    setState((previousState) => ({ ...previousState, ...changes }));
  }

  function getName(participantId: string): string {
    return participantId === LENDER_ID
      ? t('splits.me')
      : (findSplitDebtor(state, debtors, participantId)?.name ?? t('splits.deletedDebtor'));
  }

  function getDrafts(): DraftDebt[] {
    return createDrafts(titledState, { debtors, debtsByDebtorId }, getRuleContext());
  }

  return {
    state,
    defaultTitle,
    refusedWrite,
    updateState,
    setSplit: (split) => updateState({ split }),
    getName,
    getDrafts,
    buildWrite: (receiptId) =>
      buildSplitWrite({ ...titledState, receiptId }, getDrafts(), { refusedWrite, generateUuid }),
  };
}
