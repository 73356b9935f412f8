import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/ui/controls/Button';
import { GroupHeading } from '../../../shared/ui/GroupHeading';
import { Header } from '../../../shared/ui/layout/Header';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { PlanPanel } from '../components/PlanPanel';
import { ProfileCard } from '../components/ProfileCard';
import { useSignOut } from '../hooks/useSignOut';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return (
    <Screen header={<Header isTab title={t('common.tabs.Settings')} />}>
      <ScrollContent>
        <ProfileCard />
        <GroupHeading title={t('plans.plan')} />
        <PlanPanel />
        <Button variant="outline" label={t('settings.signOut')} onPress={signOut} />
      </ScrollContent>
    </Screen>
  );
}
