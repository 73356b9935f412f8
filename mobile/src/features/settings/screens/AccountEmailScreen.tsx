import type { ReactNode } from 'react';

import { SkeletonRows } from '../../../shared/ui/feedback/SkeletonRows';
import { Header } from '../../../shared/ui/layout/Header';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { useGetPendingEmailQuery } from '../api/accountApi';
import { EmailVerificationSteps } from '../components/EmailVerificationSteps';

export function AccountEmailScreen(): ReactNode {
  const { data, isFetching } = useGetPendingEmailQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });

  if (isFetching) {
    return (
      <Screen header={<Header />}>
        <ScrollContent>
          <SkeletonRows />
        </ScrollContent>
      </Screen>
    );
  }
  return <EmailVerificationSteps initialPendingEmail={data?.pendingEmail ?? null} />;
}
