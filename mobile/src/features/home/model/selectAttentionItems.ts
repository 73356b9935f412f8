import { createSelector } from '@reduxjs/toolkit';

import { selectDebts, selectLocalDate } from '../../../shared/offline/account/accountSelectors';
import { ATTENTION_REASONS, findAttentionReason } from '../../debts/model/attention';
import { listWaitingClaims } from '../../debts/model/claimSummary';

export const selectAttentionItems = createSelector([selectDebts, selectLocalDate], (debts, today) =>
  ATTENTION_REASONS.flatMap((reason) =>
    (reason === 'claimed' ? listWaitingClaims(debts) : debts)
      .filter((debt) => findAttentionReason(debt, today) === reason)
      .map((debt) => ({ debt, reason })),
  ),
);
