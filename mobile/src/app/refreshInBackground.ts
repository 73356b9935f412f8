import type { Session, User } from '@dueleaf/domain';

import { clearAccountIntegrations } from './clearAccountIntegrations';
import { fetchWidgetData } from '../features/widget/api/fetchWidgetData';
import { createWidgetSnapshot } from '../features/widget/model/widgetSnapshot';
import { createSessionClient } from '../shared/api/createSessionClient';
import { unwrapResult } from '../shared/api/requestResult';
import { createI18n } from '../shared/i18n/createI18n';
import { getLanguage } from '../shared/i18n/getLanguage';
import { getLocale } from '../shared/i18n/getLocale';
import { readPreferences } from '../shared/preferences/readPreferences';
import type { AppServices } from '../shared/services/AppServices';

/**
 * Returns whether `session` is still the stored one. It can change while a request is in flight.
 */
async function isCurrentSession(services: AppServices, session: Session): Promise<boolean> {
  return (await services.sessionStorage.readSession())?.token === session.token;
}

/**
 * Shows new notifications and updates the widget. It creates no store and only reads stored state,
 * because the app may be running in the same process and owns the stored queue and cache.
 */
export async function refreshInBackground(services: AppServices): Promise<void> {
  const preferences = await readPreferences(services.stateStorage);
  const { t, language } = createI18n(getLanguage(preferences, services.deviceRegion));
  const session = await services.sessionStorage.readSession();
  if (!session) {
    return clearAccountIntegrations(services, t);
  }

  if (preferences.isLockEnabled) {
    await services.pushService.dismissUnredactedMessages();
  }

  const sendRequest = createSessionClient(services.apiUrl, session);
  const userResult = await sendRequest<User>({ url: '/me' });
  if (userResult.error?.status === 401 && (await isCurrentSession(services, session))) {
    return clearAccountIntegrations(services, t);
  }
  const { homeCurrency } = unwrapResult(userResult);

  await services.pushService.fetchMessages(session);

  const data = await fetchWidgetData(sendRequest, homeCurrency);
  const locale = getLocale(language, services.deviceRegion);
  const snapshot = createWidgetSnapshot(data, { updatedAt: services.clock.getNow(), t, locale });
  // `isLockEnabled` may have changed during the requests, so it is read again.
  const { isLockEnabled } = await readPreferences(services.stateStorage);
  if (!isLockEnabled && (await isCurrentSession(services, session))) {
    await services.homeWidget.showSnapshot(snapshot);
  }
}
