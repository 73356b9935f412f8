import { getLanguageOfLocale } from '@dueleaf/domain';

import type { StartListening } from './createStore';
import { getLocale } from '../shared/i18n/getLocale';
import { enqueueWrite } from '../shared/offline/queue/enqueueWrite';
import { preferencesChanged } from '../shared/preferences/preferencesSlice';
import type { DeviceRegion } from '../shared/services/AppServices';
import { signedIn } from '../shared/session/sessionSlice';

/**
 * Stores a language that is chosen on Welcome in the account that signs in next. An older
 * `preferences.language` is not stored, because another account may have chosen it.
 */
export function startLanguageSync(
  startListening: StartListening,
  deviceRegion: DeviceRegion,
): void {
  startListening({
    actionCreator: preferencesChanged,
    effect: async ({ payload: { language } }, listener) => {
      if (!language || listener.getState().session) {
        return;
      }

      listener.cancelActiveListeners();
      const [{ payload: session }] = await listener.take(signedIn.match);

      if (language !== getLanguageOfLocale(session.user.locale)) {
        const fields = { locale: getLocale(language, deviceRegion) };
        listener.dispatch(enqueueWrite({ type: 'updateUser', recordId: session.user.id, fields }));
      }
    },
  });
}
