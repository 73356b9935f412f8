import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/ui/controls/Button';
import { ButtonRow } from '../../../shared/ui/controls/ButtonRow';
import { GroupHeading } from '../../../shared/ui/GroupHeading';
import { Header } from '../../../shared/ui/layout/Header';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { NotificationPermissionNotice } from '../../notifications/components/NotificationPermissionNotice';
import { AboutPanel } from '../components/AboutPanel';
import { AccountPanel } from '../components/AccountPanel';
import { AppearanceCard } from '../components/AppearanceCard';
import { ExportPanel } from '../components/ExportPanel';
import { ImportPanel } from '../components/ImportPanel';
import { NotificationPanel } from '../components/NotificationPanel';
import { PlanPanel } from '../components/PlanPanel';
import { ProfileCard } from '../components/ProfileCard';
import { RegionPanel } from '../components/RegionPanel';
import { useSignOut } from '../hooks/useSignOut';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();

  return (
    <Screen header={<Header isTab title={t('common.tabs.Settings')} />}>
      <ScrollContent>
        <ProfileCard />
        <GroupHeading title={t('settings.groups.account')} />
        <AccountPanel />
        <GroupHeading title={t('plans.plan')} />
        <PlanPanel />
        <GroupHeading title={t('settings.groups.region')} />
        <RegionPanel />
        <GroupHeading title={t('settings.groups.appearance')} />
        <AppearanceCard />
        <GroupHeading title={t('settings.groups.notifications')} />
        <NotificationPermissionNotice />
        <NotificationPanel />
        <GroupHeading title={t('settings.groups.data')} />
        <ImportPanel />
        <ExportPanel />
        <GroupHeading title={t('settings.groups.about')} />
        <AboutPanel />
        <ButtonRow>
          <Button variant="outline" label={t('settings.signOut')} onPress={signOut} />
          <Button
            variant="destructive"
            label={t('settings.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ButtonRow>
      </ScrollContent>
    </Screen>
  );
}
