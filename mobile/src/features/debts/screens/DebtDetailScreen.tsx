import type { ReactNode } from 'react';

import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { selectDebt } from '../../../shared/offline/account/accountSelectors';
import { MissingRecordScreen } from '../../../shared/offline/components/MissingRecordScreen';
import { useRefreshControl } from '../../../shared/offline/sync/useRefreshControl';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { DebtHistory } from '../../activity/components/DebtHistory';
import { AttachmentsPanel } from '../../attachments/components/AttachmentsPanel';
import { useAttachFile } from '../../attachments/hooks/useAttachFile';
import { NoPaymentMethodNotice } from '../../paymentMethods/components/NoPaymentMethodNotice';
import { ActiveDebtButtons } from '../components/detail/ActiveDebtButtons';
import { DebtHeader } from '../components/detail/DebtHeader';
import { DebtorReplies } from '../components/detail/DebtorReplies';
import { DebtSummaryCard } from '../components/detail/DebtSummaryCard';
import { DetailsSection } from '../components/detail/DetailsSection';
import { ReminderNotices } from '../components/detail/ReminderNotices';
import { ReminderSection } from '../components/detail/ReminderSection';
import { GroupLink } from '../components/groups/GroupLink';
import { ScheduleSection } from '../components/installments/ScheduleSection';
import { PaymentsPanel } from '../components/payments/PaymentsPanel';

export function DebtDetailScreen({ route }: ScreenProps<'DebtDetail'>): ReactNode {
  const debt = useAppSelector((state) => selectDebt(state, route.params.debtId));
  const refreshControl = useRefreshControl();
  const attachFile = useAttachFile();

  if (!debt) {
    return <MissingRecordScreen recordId={route.params.debtId} />;
  }
  return (
    <Screen
      header={<DebtHeader debt={debt} />}
      footer={debt.status === 'active' && <ActiveDebtButtons debt={debt} />}
    >
      <ScrollContent refreshControl={refreshControl}>
        <DebtSummaryCard debt={debt} />
        <DebtorReplies debt={debt} />
        <ReminderNotices debt={debt} />
        <ScheduleSection debt={debt} />
        <PaymentsPanel debt={debt} />
        <ReminderSection debt={debt} />
        {debt.status === 'active' && <NoPaymentMethodNotice debt={debt} />}
        <DetailsSection debt={debt} />
        <GroupLink debt={debt} />
        <AttachmentsPanel debtId={debt.id} onAdd={(file) => attachFile(debt.id, file)} />
        <DebtHistory debtId={debt.id} />
      </ScrollContent>
    </Screen>
  );
}
