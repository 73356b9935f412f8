import { applySeriesEdit } from '@dueleaf/domain';

import { getDebtSubject } from './getDebtSubject';
import type { WriteType } from './WriteType';
import { getRecord } from '../account/account';

export const SERIES_EDIT: WriteType<'updateSeries'> = {
  kind: 'edit',
  getIds: ({ recordId }) => ({ changed: [recordId] }),
  getRequest: ({ recordId, fields, expected }) => ({
    method: 'PATCH',
    url: `/series/${recordId}`,
    data: { ...fields, expected },
  }),
  applyRule({ recordId, fields, expected }, account, context) {
    const series = getRecord(account.series, recordId);
    const debtor = getRecord(account.debtors, fields.debtorId ?? series.debtorId);
    return applySeriesEdit({ series, debtors: [debtor] }, { ...fields, expected }, context);
  },
  getSubject({ recordId, fields }, account) {
    const series = account.series[recordId];
    return getDebtSubject(account, { ...series?.template, debtorId: series?.debtorId, ...fields });
  },
  getContent: ({ fields }) => [fields],
  getSnapshot: ({ recordId }, { series }) => series[recordId]?.template,
  getCorrection: ({ recordId }, { series }) =>
    recordId in series
      ? { action: 'correct', route: { name: 'SeriesEditor', params: { seriesId: recordId } } }
      : null,
  getCurrentValues: ({ recordId }, { series }) =>
    series[recordId] && { ...series[recordId], ...series[recordId].template },
};
