import { getLanguageOfLocale } from '@dueleaf/domain';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../../shared/i18n/useLocale';
import { useServices } from '../../../shared/services/useServices';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { ListRow } from '../../../shared/ui/lists/ListRow';
import type { OverlayState } from '../../../shared/ui/overlays/Overlay';
import { PickerSheet } from '../../../shared/ui/overlays/PickerSheet';
import { Column } from '../../../shared/ui/Stack';
import { useGetTimeZonesQuery } from '../api/accountApi';
import { listTimeZoneOptions } from '../model/listTimeZoneOptions';

interface TimeZoneSheetProps extends OverlayState {
  value: string;
  onSelect: (timeZone: string) => void;
}

/** Lists `value` and the device's time zone before the other zones. */
export function TimeZoneSheet({ value, ...sheetProps }: TimeZoneSheetProps): ReactNode {
  const { t } = useTranslation();
  const deviceZone = useServices().deviceRegion.timeZone;
  const language = getLanguageOfLocale(useLocale());
  const { data, isError } = useGetTimeZonesQuery(undefined, { skip: !sheetProps.isVisible });
  const options = useMemo(
    () => listTimeZoneOptions(data?.timeZones ?? [], [value, deviceZone ?? value], language),
    [data, value, deviceZone, language],
  );

  return (
    <PickerSheet
      {...sheetProps}
      title={t('settings.timeZone.label')}
      searchLabel={t('settings.timeZone.search')}
      options={options}
      selectedId={value}
      header={
        <ListRow>
          <Column isFlexible>
            <Notice
              tone="info"
              message={t(isError ? 'settings.timeZone.offline' : 'settings.timeZone.hint')}
            />
          </Column>
        </ListRow>
      }
    />
  );
}
