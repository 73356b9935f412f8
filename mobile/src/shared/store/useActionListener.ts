import { type ActionCreatorWithPayload, addListener, removeListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';

import { useAppDispatch } from './storeHooks';

/** Calls `listener` after each action of `actionCreator`, while the component is mounted. */
export function useActionListener<Payload>(
  actionCreator: ActionCreatorWithPayload<Payload>,
  listener: (payload: Payload) => void,
): void {
  const dispatch = useAppDispatch();
  const handleAction = useEffectEvent(listener);

  useEffect(() => {
    const options = {
      actionCreator,
      effect: (action: { payload: Payload }) => handleAction(action.payload),
    };
    dispatch(addListener(options));
    return () => void dispatch(removeListener(options));
  }, [dispatch, actionCreator]);
}
