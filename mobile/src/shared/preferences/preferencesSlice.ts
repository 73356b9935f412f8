import type { Language, ReminderTone } from '@dueleaf/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { writeEnqueued } from '../offline/queue/writeQueueSlice';
import { signedOut } from '../session/sessionSlice';
import type { AccentName } from '../theme/accents';
import type { ThemeMode } from '../theme/palette';

export const THEME_MODES: readonly ThemeMode[] = ['system', 'light', 'dark'];

/** Settings of this device, not of the account. */
export interface Preferences {
  themeMode: ThemeMode;
  accentName: AccentName;
  /** Null selects the device language. */
  language: Language | null;
  isLockEnabled: boolean;
  /** The `reminderTone` that was last saved on a debt from this device. */
  lastReminderTone: ReminderTone | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  themeMode: 'system',
  accentName: 'green',
  language: null,
  isLockEnabled: false,
  lastReminderTone: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged: (preferences, action: PayloadAction<Partial<Preferences>>) => ({
      ...preferences,
      ...action.payload,
    }),
  },
  extraReducers: (builder) => {
    builder.addCase(writeEnqueued, (preferences, { payload: { write } }) => {
      const isDebtWrite = write.type === 'createDebt' || write.type === 'updateDebt';
      if (isDebtWrite && write.fields.reminderTone) {
        preferences.lastReminderTone = write.fields.reminderTone;
      }
    });

    builder.addCase(signedOut, (preferences, { payload: reason }) => {
      if (reason === 'requested') {
        preferences.isLockEnabled = false;
        preferences.lastReminderTone = null;
      }
    });
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
