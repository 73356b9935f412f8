import { listSplitDebtorIds } from '@dueleaf/domain';
import type { ReactNode } from 'react';

import { AmountRow } from './AmountRow';
import { Avatar } from '../../../../shared/ui/Avatar';
import { Panel } from '../../../../shared/ui/lists/Panel';
import type { SplitFlow } from '../../hooks/useSplitFlow';

export function ExactAmountsPanel({ flow }: { flow: SplitFlow }): ReactNode {
  const { split } = flow.state;
  const debtorIds = listSplitDebtorIds(split);

  function setAmount(debtorId: string, amountMinor: number): void {
    flow.setSplit({ ...split, exactAmounts: { ...split.exactAmounts, [debtorId]: amountMinor } });
  }

  if (debtorIds.length === 0) {
    return null;
  }

  return (
    <Panel>
      {debtorIds.map((id) => (
        <AmountRow
          key={id}
          label={flow.getName(id)}
          leading={<Avatar name={flow.getName(id)} size={32} />}
          amountMinor={split.exactAmounts[id] ?? 0}
          currency={split.currency}
          onChange={(amountMinor) => setAmount(id, amountMinor)}
        />
      ))}
    </Panel>
  );
}
