import { type ReactNode, useState } from 'react';

import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { selectSeries } from '../../../shared/offline/account/accountSelectors';
import { MissingRecordScreen } from '../../../shared/offline/components/MissingRecordScreen';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { SeriesEditor } from '../components/SeriesEditor';

export function SeriesEditorScreen({ route }: ScreenProps<'SeriesEditor'>): ReactNode {
  const { seriesId = null, debtorId, refusedKey } = route.params;
  const [series] = useState(useAppSelector((state) => selectSeries(state, seriesId)));

  return series ? (
    <SeriesEditor series={series} refusedKey={refusedKey} routeDebtorId={debtorId} />
  ) : (
    <MissingRecordScreen />
  );
}
