import type { Language } from '@dueleaf/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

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
}

export const DEFAULT_PREFERENCES: Preferences = {
  themeMode: 'system',
  accentName: 'green',
  language: null,
  isLockEnabled: false,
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
    builder.addCase(signedOut, (preferences, { payload: reason }) => {
      if (reason === 'requested') {
        preferences.isLockEnabled = false;
      }
    });
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
