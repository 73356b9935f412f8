import { getDebtCapacity, type ImportRow, reviewImportRows } from '@dueleaf/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { SelectionOverrides } from './useSelectionOverrides';
import {
  selectDebtors,
  selectDebts,
  selectOpenDebtCount,
  selectUser,
} from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { buildImportEntries, type ImportEntry } from '../model/importEntries';

export interface ImportReview {
  entries: ImportEntry[];
  selectedEntries: ImportEntry[];
  /** The entries that are not duplicates. */
  newEntries: ImportEntry[];
  /** How many more open debts the plan allows. */
  capacity: number;
  setSelected: SelectionOverrides['setSelected'];
}

/** Compares `rows` with the account's current records. */
export function useImportReview(
  rows: readonly ImportRow[] | undefined,
  { overrides, setSelected }: SelectionOverrides,
): ImportReview {
  const { t } = useTranslation();
  const debts = useAppSelector(selectDebts);
  const debtors = useAppSelector(selectDebtors);
  const { plan } = useAppSelector(selectUser);
  const capacity = getDebtCapacity(plan, useAppSelector(selectOpenDebtCount));

  const reviewedRows = useMemo(
    () => reviewImportRows(rows ?? [], { debts, debtors }, t('imports.defaultTitle')),
    [rows, debts, debtors, t],
  );
  const entries = buildImportEntries(reviewedRows, capacity, overrides);

  return {
    entries,
    selectedEntries: entries.filter(({ isSelected }) => isSelected),
    newEntries: entries.filter(({ isDuplicate }) => !isDuplicate),
    capacity,
    setSelected,
  };
}
