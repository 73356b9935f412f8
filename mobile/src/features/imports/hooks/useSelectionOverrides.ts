import { useCallback, useState } from 'react';

export interface SelectionOverrides {
  /** Whether an item is selected, for each id whose default the lender has replaced. */
  overrides: ReadonlyMap<string, boolean>;
  setSelected: (ids: readonly string[], isSelected: boolean) => void;
  resetSelection: () => void;
}

export function useSelectionOverrides(): SelectionOverrides {
  const [overrides, setOverrides] = useState<SelectionOverrides['overrides']>(new Map());

  const setSelected = useCallback((ids: readonly string[], isSelected: boolean) => {
    const entries = ids.map((id) => [id, isSelected] as const);
    setOverrides((previousOverrides) => new Map([...previousOverrides, ...entries]));
  }, []);

  return { overrides, setSelected, resetSelection: () => setOverrides(new Map()) };
}
