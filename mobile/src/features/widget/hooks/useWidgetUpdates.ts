import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../../shared/i18n/useLocale';
import { selectBalances, selectUser } from '../../../shared/offline/account/accountSelectors';
import { changesPulled } from '../../../shared/offline/cache/recordsSlice';
import { writeEnqueued } from '../../../shared/offline/queue/writeQueueSlice';
import { useServices } from '../../../shared/services/useServices';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { useActionListener } from '../../../shared/store/useActionListener';
import { useActivity } from '../../activity/hooks/useActivity';
import { useConversion } from '../../home/hooks/useConversion';
import { createLockedSnapshot, createWidgetSnapshot } from '../model/widgetSnapshot';

/** Keeps the widget equal to Home while the app runs. */
export function useWidgetUpdates(): void {
  const { t } = useTranslation();
  const locale = useLocale();
  const { homeWidget, clock } = useServices();
  const balances = useAppSelector(selectBalances);
  const currency = useAppSelector(selectUser).homeCurrency;
  const conversion = useConversion(balances);
  const amountMinor =
    conversion.status === 'available' ? conversion.convertToHomeMinor(balances) : null;
  const { events } = useActivity({});
  const isLockEnabled = useAppSelector((state) => state.preferences.isLockEnabled);

  // Unset at start, because the background task may have shown newer data than the stored cache.
  const [updatedAt, setUpdatedAt] = useState<Date>();
  useActionListener(changesPulled, () => setUpdatedAt(clock.getNow()));
  useActionListener(writeEnqueued, () => setUpdatedAt(clock.getNow()));

  useEffect(() => {
    if (isLockEnabled) {
      void homeWidget.showSnapshot(createLockedSnapshot(t));
    } else if (updatedAt) {
      const total = amountMinor === null ? null : { amountMinor, currency };
      void homeWidget.showSnapshot(
        createWidgetSnapshot({ balances, total, events }, { updatedAt, t, locale }),
      );
    }
  }, [homeWidget, isLockEnabled, balances, amountMinor, currency, events, updatedAt, t, locale]);
}
