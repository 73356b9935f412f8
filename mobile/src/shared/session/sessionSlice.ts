import type { Session } from '@dueleaf/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionState = Session | null;

export const sessionSlice = createSlice({
  name: 'session',
  initialState: null as SessionState,
  reducers: {
    signedIn: (_session, action: PayloadAction<Session>) => action.payload,
    signedOut: (_session, _action: PayloadAction<'requested' | 'expired'>) => null,
  },
});

export const { signedIn, signedOut } = sessionSlice.actions;
