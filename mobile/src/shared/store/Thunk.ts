import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { SendRequest } from '../api/requestResult';
import type { AppServices } from '../services/AppServices';

export interface ThunkDependencies {
  services: AppServices;
  /** Adds no token. Requests of a session go through `sendApiRequest`. */
  sendRequest: SendRequest;
  /** Resolves after the current state has been written to storage, or the write has failed. */
  flushStorage: () => Promise<unknown>;
  /** True after the runtime has stopped, when another runtime may be using the same storage. */
  isStorageStopped: () => boolean;
}

export type Dispatch<State> = ThunkDispatch<State, ThunkDependencies, UnknownAction>;
export type Thunk<Result, State> = ThunkAction<Result, State, ThunkDependencies, UnknownAction>;
