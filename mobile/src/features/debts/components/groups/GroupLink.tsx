import type { Debt } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../../../shared/store/storeHooks';
import { LinkRow } from '../../../../shared/ui/lists/LinkRow';
import { Panel } from '../../../../shared/ui/lists/Panel';
import { selectDebtGroup } from '../../model/debtGroups';
import { formatGroupProgress } from '../../model/groupTexts';

/** Links to the group of `debt`. Renders nothing if it has none. */
export function GroupLink({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const group = useAppSelector((state) => selectDebtGroup(state, debt.batchId));

  return (
    group && (
      <Panel>
        <LinkRow
          icon="people-outline"
          label={t('splits.group.title')}
          value={formatGroupProgress(group, t)}
          onPress={() => navigation.navigate('Group', { batchId: group.batchId }, { pop: true })}
        />
      </Panel>
    )
  );
}
