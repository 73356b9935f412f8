import { normalizeSearchText } from '@dueleaf/domain';

import type { TableRecord } from './tableRecords';
import { getValueKind } from './valueKinds';
import { type Cell, formatSample, isFilledCell } from '../files/sheet';

const PAID_PATTERN =
  /^((fully |re)?paid( in full)?|settled|closed|(pagad|saldad|cobrad|liquidad)[oa]|(be|ge)zahlt|beglichen|erledigt)$/;
const CANCELLED_PATTERN =
  /^(cancell?ed|void|forgiven|written off|(cancelad|anulad|perdonad)[oa]|storniert|erlassen)$/;
const AFFIRMATIVE_PATTERN = /^(yes|y|true|x|si|verdadero|ja|j|wahr|[✓✔☑✅]\uFE0F?)$/u;
const NEGATIVE_PATTERN =
  /^(no|n|false|not yet|unpaid|open|pending|falso|pendiente|nein|falsch|offen|☐)$/;

function matchesCell(pattern: RegExp, cell: Cell): boolean {
  return isFilledCell(cell) && pattern.test(normalizeSearchText(formatSample(cell)));
}

export function isClosedStatusText(cell: Cell): boolean {
  return matchesCell(PAID_PATTERN, cell) || matchesCell(CANCELLED_PATTERN, cell);
}

export function isCancelledRecord({ status }: TableRecord): boolean {
  return matchesCell(CANCELLED_PATTERN, status);
}

/** A `paid` cell can hold a yes, the date of the payment, or an amount, which is not checked here. */
export function isPaidRecord({ status, paid }: TableRecord): boolean {
  return (
    matchesCell(PAID_PATTERN, status) ||
    matchesCell(PAID_PATTERN, paid) ||
    matchesCell(AFFIRMATIVE_PATTERN, paid) ||
    (isFilledCell(paid) && getValueKind(paid) === 'date')
  );
}

export function hasPaidAmount({ paid }: TableRecord): boolean {
  return isFilledCell(paid) && !matchesCell(NEGATIVE_PATTERN, paid);
}
