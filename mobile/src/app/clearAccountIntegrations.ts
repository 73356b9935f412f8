import type { TFunction } from 'i18next';

import { createSignedOutSnapshot } from '../features/widget/model/widgetSnapshot';
import type { AppServices } from '../shared/services/AppServices';

/** Clears the widget and the notifications, and unregisters the background task. */
export async function clearAccountIntegrations(services: AppServices, t: TFunction): Promise<void> {
  await Promise.all([
    services.pushService.unregister(),
    services.homeWidget.showSnapshot(createSignedOutSnapshot(t)),
  ]);
  // Unregister the background task last, because it may be the caller of this function.
  await services.backgroundTask.unregister();
}
