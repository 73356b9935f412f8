import type { ChangeSet } from '@dueleaf/domain';
import { QueryStatus } from '@reduxjs/toolkit/query/react';

import { selectIsOffline } from './syncStatusSlice';
import { baseApi } from '../../api/baseApi';
import type { RequestFailure, RequestResult } from '../../api/requestResult';
import { sendApiRequest } from '../../api/sendApiRequest';
import type { AppThunk } from '../../store/rootState';
import { changesPulled } from '../cache/recordsSlice';

/** Fetches every page of changes after the stored cursor, and applies all of them or none. */
export function pullChanges(): AppThunk<Promise<RequestFailure | null>> {
  return async (dispatch, getState) => {
    const storedCursor = getState().cache.records.cursor;
    const acceptedKeys = getState()
      .writeQueue.writes.filter((write) => write.status === 'accepted')
      .map((write) => write.idempotencyKey);
    const changeSets: ChangeSet[] = [];
    let position = { cursor: storedCursor, hasMore: true };

    while (position.hasMore) {
      const { data, error }: RequestResult<ChangeSet> = await dispatch(
        sendApiRequest<ChangeSet>({ url: '/changes', params: { cursor: position.cursor } }),
      );
      if (error) {
        return error;
      }
      changeSets.push(data);
      position = data;
    }

    const wasOffline = selectIsOffline(getState());
    dispatch(changesPulled({ changeSets, acceptedKeys }));

    const queries = Object.values(getState().api.queries);
    if (wasOffline || queries.some((query) => query?.status === QueryStatus.rejected)) {
      dispatch(baseApi.util.invalidateTags(['AccountData', 'ServerData']));
    } else if (position.cursor !== storedCursor) {
      dispatch(baseApi.util.invalidateTags(['AccountData']));
    }
    return null;
  };
}
