import { type Channel, listChannelsInUse } from '@dueleaf/domain';
import { createSelector } from '@reduxjs/toolkit';

import {
  selectDebtsOfDebtor,
  selectSeriesList,
} from '../../../shared/offline/account/accountSelectors';
import type { RootState } from '../../../shared/store/rootState';

/** The channels of a debtor's open debts and active series, whose addresses cannot be removed. */
export const selectChannelsInUse = createSelector(
  [selectDebtsOfDebtor, selectSeriesList, (_state: RootState, debtorId: string) => debtorId],
  (debts, seriesList, debtorId): Channel[] =>
    listChannelsInUse({
      debts,
      series: seriesList.filter((series) => series.debtorId === debtorId),
    }),
);
