import { activateSeries, getNextCycleFields, type Series } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import { selectAccount, selectSeriesList } from '../../../shared/offline/account/accountSelectors';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { joinDetails } from '../../../shared/text/joinDetails';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';
import { useProGate } from '../hooks/useProGate';
import { buildSeriesToggle } from '../model/buildSeriesToggle';

/** Reports the series that a downgrade turned off, until they are resumed or kept off. */
export function PausedSeriesNotice(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormatters();
  const { getToday } = useLocalTime();
  const { isLocked, runWithPro } = useProGate('recurrence');
  const requestConfirmation = useConfirmation();
  const submitWrite = useSubmitWrite();
  const debtors = useAppSelector((state) => selectAccount(state).debtors);
  const pausedSeries = useAppSelector(selectSeriesList).filter(
    (series) => series.isPausedByDowngrade,
  );
  const count = pausedSeries.length;

  function describeResumedSeries(series: Series): string {
    const { title, amountMinor, currency, startDate } = getNextCycleFields(
      activateSeries(series, getToday()),
    );
    return joinDetails([
      title,
      debtors[series.debtorId]?.name,
      formatMoney(amountMinor, currency),
      t('series.next', { date: formatDay(startDate) }),
    ]);
  }

  function setAllActive(active: boolean): void {
    pausedSeries.forEach((series) => submitWrite(buildSeriesToggle(series, active)));
  }

  function offerResumption(): void {
    requestConfirmation({
      title: t('series.downgrade.title', { count }),
      message: [...pausedSeries.map(describeResumedSeries), t('series.downgrade.skipped')].join(
        '\n\n',
      ),
      confirmLabel: t(isLocked ? 'series.downgrade.resumeWithPro' : 'series.downgrade.resume'),
      cancelLabel: t('series.downgrade.later'),
      onConfirm: () => runWithPro(() => setAllActive(true)),
      alternative: { label: t('series.downgrade.keepOff'), onConfirm: () => setAllActive(false) },
    });
  }

  return (
    count > 0 && (
      <Notice
        tone={isLocked ? 'warning' : 'info'}
        message={t(isLocked ? 'series.downgrade.paused' : 'series.downgrade.resumable', { count })}
        action={{ label: t('series.downgrade.review'), onPress: offerResumption }}
      />
    )
  );
}
