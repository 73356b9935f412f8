import { baseApi } from '../../api/baseApi';
import { useServices } from '../../services/useServices';
import { useAppDispatch } from '../../store/storeHooks';

/** Returns a function that sends the queued writes and reloads everything on screen. */
export function useRefresh(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const { syncEngine } = useServices();

  return () => {
    dispatch(baseApi.util.invalidateTags(['AccountData', 'ServerData']));
    return syncEngine.synchronize();
  };
}
