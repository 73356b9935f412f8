import { convertBalances } from '@dueleaf/domain';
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
import { useCurrencyConversion } from '../../home/hooks/useCurrencyConversion';
import { createLockedSnapshot, createWidgetSnapshot } from '../model/widgetSnapshot';

/** Updates the widget with the current balance and events while the app is running. */
export function useWidgetUpdates(): void {
  const { t } = useTranslation();
  const locale = useLocale();
  const { homeWidget, clock } = useServices();
  const balances = useAppSelector(selectBalances);
  const { homeCurrency } = useAppSelector(selectUser);
  const conversion = useCurrencyConversion(balances);
  const rates = conversion.status === 'available' ? conversion.rates : undefined;
  const { events } = useActivity({});
  const isLockEnabled = useAppSelector((state) => state.preferences.isLockEnabled);

  // `updatedAt` is undefined until the first pull or write, so that the stored cache does not
  // overwrite a newer snapshot from the background task.
  const [updatedAt, setUpdatedAt] = useState<Date>();
  useActionListener(changesPulled, () => setUpdatedAt(clock.getNow()));
  useActionListener(writeEnqueued, () => setUpdatedAt(clock.getNow()));

  useEffect(() => {
    if (isLockEnabled) {
      void homeWidget.showSnapshot(createLockedSnapshot(t));
    } else if (updatedAt) {
      const total = convertBalances(balances, homeCurrency, rates);
      void homeWidget.showSnapshot(
        createWidgetSnapshot({ homeCurrency, total, events }, { updatedAt, t, locale }),
      );
    }
  }, [homeWidget, isLockEnabled, balances, rates, homeCurrency, events, updatedAt, t, locale]);
}
