import type { Series } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import { selectDebtor } from '../../../shared/offline/account/accountSelectors';
import { RecordAvatar } from '../../../shared/offline/components/RecordAvatar';
import { selectIsRecordPending } from '../../../shared/offline/queue/queueSelectors';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { joinDetails } from '../../../shared/text/joinDetails';
import { Toggle } from '../../../shared/ui/controls/Toggle';
import { ListRow } from '../../../shared/ui/lists/ListRow';
import { RowText } from '../../../shared/ui/lists/RowText';
import { useProGate } from '../../plans/hooks/useProGate';
import { buildSeriesToggle } from '../../plans/model/buildSeriesToggle';

export function SeriesRow({ series }: { series: Series }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatDay } = useFormatters();
  const { runWithPro } = useProGate('recurrence');
  const submitWrite = useSubmitWrite();
  const name = useAppSelector((state) => selectDebtor(state, series.debtorId)?.name ?? '');
  const isPending = useAppSelector((state) => selectIsRecordPending(state, series.id));
  const { title, amountMinor, currency } = series.template;

  function setActive(active: boolean): void {
    submitWrite(buildSeriesToggle(series, active));
  }

  return (
    <ListRow
      onPress={() => navigation.navigate('SeriesEditor', { seriesId: series.id })}
      trailingControl={
        <Toggle
          label={t('series.toggleLabel', { title })}
          isOn={series.active}
          onChange={(isOn) => (isOn ? runWithPro(() => setActive(true)) : setActive(false))}
        />
      }
    >
      <RecordAvatar name={name} isPending={isPending} />
      <RowText
        title={title}
        subtitle={joinDetails([formatMoney(amountMinor, currency), name])}
        caption={joinDetails([
          t(`series.recurrences.${series.cadence}`),
          series.active
            ? series.nextCycleDate && t('series.next', { date: formatDay(series.nextCycleDate) })
            : t('series.off'),
        ])}
      />
    </ListRow>
  );
}
