import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectDebts } from '../../../shared/offline/account/accountSelectors';
import { RecordsGate } from '../../../shared/offline/components/RecordsGate';
import { useRefreshControl } from '../../../shared/offline/sync/useRefreshControl';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Button } from '../../../shared/ui/controls/Button';
import { ButtonRow } from '../../../shared/ui/controls/ButtonRow';
import { Header } from '../../../shared/ui/layout/Header';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { NoDebts } from '../../debts/components/NoDebts';
import { useAddDebt } from '../../debts/hooks/useAddDebt';
import { PausedSeriesNotice } from '../../plans/components/PausedSeriesNotice';
import { AttentionSection } from '../components/AttentionSection';
import { BalanceCard } from '../components/BalanceCard';
import { RecentActivity } from '../components/RecentActivity';
import { RepaymentChart } from '../components/RepaymentChart';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDebts = useAppSelector((state) => selectDebts(state).length > 0);
  const refreshControl = useRefreshControl();
  const addDebt = useAddDebt();

  return (
    <Screen header={<Header isTab hasLogo title={t('common.appName')} />}>
      <ScrollContent refreshControl={refreshControl}>
        <RecordsGate>
          <BalanceCard />
          {!hasDebts && <NoDebts />}
          {hasDebts && <Button icon="add" label={t('debts.add')} onPress={addDebt} />}
          <ButtonRow>
            <Button
              variant="outline"
              icon="receipt-outline"
              label={t('splits.start')}
              onPress={() => navigation.navigate('Split', {})}
            />
            <Button
              variant="outline"
              icon="scan-outline"
              label={t('splits.scan')}
              onPress={() => navigation.navigate('Split', { startsWithScan: true })}
            />
          </ButtonRow>
          <PausedSeriesNotice />
          <AttentionSection />
          {hasDebts && <RecentActivity />}
          {hasDebts && <RepaymentChart />}
        </RecordsGate>
      </ScrollContent>
    </Screen>
  );
}
