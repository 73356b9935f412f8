import { type ChangeSet, changeSetSchema } from '@dueleaf/domain';
import { QueryStatus } from '@reduxjs/toolkit/query/react';

import { storePull } from './storePull';
import { selectIsOffline } from './syncStatusSlice';
import { baseApi } from '../../api/baseApi';
import type { RequestFailure, RequestResult } from '../../api/requestResult';
import { sendApiRequest } from '../../api/sendApiRequest';
import type { AppThunk } from '../../store/rootState';
import { changesPulled } from '../cache/recordsSlice';

const responseSchema = changeSetSchema.pick({ cursor: true, hasMore: true, isReset: true });

/** Fetches every page of changes after the cursor, then applies and stores all of them or none. */
export function pullChanges(): AppThunk<Promise<RequestFailure | null>> {
  return async (dispatch, getState) => {
    const previousRecords = getState().cache.records;
    const includedKeys = new Set(previousRecords.includedWriteKeys);
    const acceptedKeys = getState()
      .writeQueue.writes.filter(
        (write) => write.status === 'accepted' || includedKeys.has(write.idempotencyKey),
      )
      .map((write) => write.idempotencyKey);
    const changeSets: ChangeSet[] = [];
    let position = { cursor: previousRecords.cursor, hasMore: true };

    while (position.hasMore) {
      const { data, error }: RequestResult<ChangeSet> = await dispatch(
        sendApiRequest<ChangeSet>({
          url: '/changes',
          params: { cursor: position.cursor },
          responseSchema,
        }),
      );
      if (error) {
        return error;
      }
      changeSets.push(data);
      position = data;
    }

    const wasOffline = selectIsOffline(getState());
    const pull = { changeSets, acceptedKeys };
    dispatch(changesPulled(pull));

    const queries = Object.values(getState().api.queries);
    if (wasOffline || queries.some((query) => query?.status === QueryStatus.rejected)) {
      dispatch(baseApi.util.invalidateTags(['AccountData', 'ServerData']));
    } else if (position.cursor !== previousRecords.cursor) {
      dispatch(baseApi.util.invalidateTags(['AccountData']));
    }

    await dispatch(storePull(pull, previousRecords));
    return null;
  };
}
