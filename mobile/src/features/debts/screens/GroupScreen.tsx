import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { MissingRecordScreen } from '../../../shared/offline/components/MissingRecordScreen';
import { useRefreshControl } from '../../../shared/offline/sync/useRefreshControl';
import { useServices } from '../../../shared/services/useServices';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Button } from '../../../shared/ui/controls/Button';
import { Header } from '../../../shared/ui/layout/Header';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { Panel } from '../../../shared/ui/lists/Panel';
import { DebtRow } from '../components/DebtRow';
import { GroupProgressCard } from '../components/groups/GroupProgressCard';
import { selectDebtGroup, selectGroupCreation } from '../model/debtGroups';
import { composeGroupSummary } from '../model/groupTexts';

export function GroupScreen({ route }: ScreenProps<'Group'>): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const formatters = useFormatters();
  const refreshControl = useRefreshControl();
  const group = useAppSelector((state) => selectDebtGroup(state, route.params.batchId));
  const creation = useAppSelector((state) => selectGroupCreation(state, route.params.batchId));

  if (!group) {
    return <MissingRecordScreen recordId={creation?.recordId} />;
  }

  return (
    <Screen
      header={<Header title={t('splits.group.title')} />}
      footer={
        <Button
          icon="share-outline"
          label={t('splits.group.share')}
          onPress={() => void sharing.shareText(composeGroupSummary(group, t, formatters))}
        />
      }
    >
      <ScrollContent refreshControl={refreshControl}>
        <GroupProgressCard group={group} />
        <Panel>
          {group.debts.map((debt) => (
            <DebtRow key={debt.id} debt={debt} />
          ))}
        </Panel>
      </ScrollContent>
    </Screen>
  );
}
