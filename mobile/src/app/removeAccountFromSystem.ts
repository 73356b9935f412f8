import type { TFunction } from 'i18next';

import { createSignedOutSnapshot } from '../features/widget/model/widgetSnapshot';
import type { AppServices } from '../shared/services/AppServices';

/** Clears the widget and the notifications, and ends the background task. */
export async function removeAccountFromSystem(services: AppServices, t: TFunction): Promise<void> {
  await Promise.all([
    services.pushService.unregister(),
    services.homeWidget.showSnapshot(createSignedOutSnapshot(t)),
  ]);
  // Last, because the task itself may be the caller.
  await services.backgroundTask.unregister();
}
