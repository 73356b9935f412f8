import {
  cadenceSchema,
  editSeriesFields,
  getCycleDate,
  MAX_DUE_OFFSET_DAYS,
  type Series,
} from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipField } from '../../../shared/forms/ChipField';
import { getChangedFields } from '../../../shared/forms/getChangedFields';
import { TextField } from '../../../shared/forms/TextField';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { selectSeries } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { joinDetails } from '../../../shared/text/joinDetails';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { Notice } from '../../../shared/ui/feedback/Notice';
import type { ScheduleForm } from '../hooks/useScheduleForm';

const PREVIEW_CYCLE_COUNT = 3;

interface ScheduleFieldsProps {
  form: ScheduleForm;
  series: Series;
}

export function ScheduleFields({ form: { control }, series }: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { today } = useLocalTime();
  const currentSeries = useAppSelector((state) => selectSeries(state, series.id)) ?? series;
  const { value, onChange } = useController({ control, name: 'cadence' }).field;

  const request = { ...getChangedFields({ cadence: value }, series), active: true };
  const { anchorDate, cadence, nextCycleIndex } = editSeriesFields(currentSeries, request, today);
  const dates = Array.from({ length: PREVIEW_CYCLE_COUNT }, (_, index) =>
    formatDay(getCycleDate(anchorDate, cadence, nextCycleIndex + index)),
  );

  return (
    <>
      <ChipField
        label={t('series.repeat')}
        options={cadenceSchema.options.map((option) => ({
          value: option,
          label: t(`series.recurrences.${option}`),
        }))}
        value={value}
        onChange={onChange}
      />
      <TextField
        control={control}
        name="dueOffsetDays"
        inputMode="numeric"
        label={t('series.dueOffset.label')}
        hint={t('series.dueOffset.hint')}
        invalidMessage={t('series.dueOffset.invalid', { limit: MAX_DUE_OFFSET_DAYS })}
      />
      <Notice
        tone="info"
        message={t(currentSeries.active ? 'series.nextDates' : 'series.nextDatesIfOn', {
          dates: joinDetails(dates),
        })}
      />
    </>
  );
}
