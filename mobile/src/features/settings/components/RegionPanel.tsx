import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeZoneSheet } from './TimeZoneSheet';
import { CurrencySheet } from '../../../shared/forms/CurrencySheet';
import { selectUser } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { LinkRow } from '../../../shared/ui/lists/LinkRow';
import { Panel } from '../../../shared/ui/lists/Panel';
import { useOverlay } from '../../../shared/ui/overlays/useOverlay';
import { useUpdateUser } from '../hooks/useUpdateUser';
import { getTimeZoneCity } from '../model/getTimeZoneCity';

export function RegionPanel(): ReactNode {
  const { t } = useTranslation();
  const { homeCurrency, timeZone } = useAppSelector(selectUser);
  const updateUser = useUpdateUser();
  const [currencySheet, openCurrencySheet] = useOverlay();
  const [timeZoneSheet, openTimeZoneSheet] = useOverlay();

  return (
    <>
      <Panel>
        <LinkRow
          icon="cash-outline"
          label={t('settings.homeCurrency')}
          value={homeCurrency}
          onPress={openCurrencySheet}
        />
        <LinkRow
          icon="globe-outline"
          label={t('settings.timeZone.label')}
          value={getTimeZoneCity(timeZone)}
          onPress={openTimeZoneSheet}
        />
      </Panel>
      <CurrencySheet
        {...currencySheet}
        title={t('settings.homeCurrency')}
        value={homeCurrency}
        onSelect={(currency) => updateUser({ homeCurrency: currency })}
      />
      <TimeZoneSheet
        {...timeZoneSheet}
        value={timeZone}
        onSelect={(name) => updateUser({ timeZone: name })}
      />
    </>
  );
}
