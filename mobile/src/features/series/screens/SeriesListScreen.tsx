import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectSeriesList } from '../../../shared/offline/account/accountSelectors';
import { RecordList } from '../../../shared/offline/components/RecordList';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Placeholder } from '../../../shared/ui/feedback/Placeholder';
import { Header } from '../../../shared/ui/layout/Header';
import { Screen } from '../../../shared/ui/layout/Screen';
import { useAddDebt } from '../../debts/hooks/useAddDebt';
import { PausedSeriesNotice } from '../../plans/components/PausedSeriesNotice';
import { SeriesRow } from '../components/SeriesRow';

export function SeriesListScreen(): ReactNode {
  const { t } = useTranslation();
  const seriesList = useAppSelector(selectSeriesList);
  const addDebt = useAddDebt();

  return (
    <Screen header={<Header title={t('series.title')} />}>
      <RecordList
        items={seriesList}
        renderRow={(series) => <SeriesRow series={series} />}
        header={
          seriesList.some((series) => series.isPausedByDowngrade) ? (
            <PausedSeriesNotice />
          ) : undefined
        }
        emptyContent={
          <Placeholder
            icon="repeat-outline"
            title={t('series.empty.title')}
            message={t('series.empty.message')}
            action={{ icon: 'add', label: t('debts.add'), onPress: addDebt }}
          />
        }
      />
    </Screen>
  );
}
