import type { CalendarDate } from '@dueleaf/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { FailureCode } from '../../api/requestResult';
import { signedIn } from '../../session/sessionSlice';
import { changesPulled } from '../cache/recordsSlice';

export interface SyncStatusState {
  /** True without a network, and also while the server cannot be reached over one. */
  isOffline: boolean;
  /** The lender's date at the latest write or attempt to synchronize. */
  localDate: CalendarDate;
  /** For each storage key, whether its latest write failed. */
  storageFailures: Record<string, boolean>;
  upload: { recordId: string; fraction: number } | null;
}

const initialState: SyncStatusState = {
  isOffline: false,
  localDate: '1970-01-01',
  storageFailures: {},
  upload: null,
};

function markOnline(status: SyncStatusState): void {
  status.isOffline = false;
}

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    localDateObserved(status, action: PayloadAction<CalendarDate>) {
      status.localDate = action.payload;
    },
    connectionLost(status, _action: PayloadAction<FailureCode>) {
      status.isOffline = true;
    },
    uploadProgressed(status, action: PayloadAction<SyncStatusState['upload']>) {
      status.upload = action.payload;
    },
    storageWriteSettled(status, action: PayloadAction<{ key: string; hasFailed: boolean }>) {
      status.storageFailures[action.payload.key] = action.payload.hasFailed;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(changesPulled, markOnline).addCase(signedIn, markOnline);
  },
  selectors: {
    selectIsOffline: (status) => status.isOffline,
    selectHasStorageFailed: (status) => Object.values(status.storageFailures).includes(true),
  },
});

export const { localDateObserved, connectionLost, uploadProgressed, storageWriteSettled } =
  syncStatusSlice.actions;
export const { selectIsOffline, selectHasStorageFailed } = syncStatusSlice.selectors;
