import { getShareCount } from '@dueleaf/domain';
import type { ReactNode } from 'react';

import { ShareCountRow } from './ShareCountRow';
import { Panel } from '../../../../shared/ui/lists/Panel';
import type { SplitFlow } from '../../hooks/useSplitFlow';

export function ShareCountsPanel({ flow }: { flow: SplitFlow }): ReactNode {
  const { split } = flow.state;

  function setCount(participantId: string, count: number): void {
    flow.setSplit({ ...split, shareCounts: { ...split.shareCounts, [participantId]: count } });
  }

  if (split.participantIds.length === 0) {
    return null;
  }

  return (
    <Panel>
      {split.participantIds.map((id) => (
        <ShareCountRow
          key={id}
          name={flow.getName(id)}
          count={getShareCount(split, id)}
          onChange={(count) => setCount(id, count)}
        />
      ))}
    </Panel>
  );
}
