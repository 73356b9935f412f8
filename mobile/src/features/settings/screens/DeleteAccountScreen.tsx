import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showFailureToast } from '../../../shared/api/failureMessages';
import { useAppDispatch, useAppSelector } from '../../../shared/store/storeHooks';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { Button } from '../../../shared/ui/controls/Button';
import { showToast } from '../../../shared/ui/feedback/showToast';
import { GroupHeading } from '../../../shared/ui/GroupHeading';
import { IconTile } from '../../../shared/ui/IconTile';
import { Header } from '../../../shared/ui/layout/Header';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';
import { deleteAccount } from '../api/deleteAccount';
import { ExportPanel } from '../components/ExportPanel';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const session = useAppSelector((state) => state.session);
  const [isLoading, setIsLoading] = useState(false);

  async function sendDeletion(): Promise<void> {
    setIsLoading(true);
    const error = session && (await dispatch(deleteAccount(session)));
    setIsLoading(false);
    if (error?.status === 401) {
      showToast({ tone: 'error', message: t('settings.deletion.sessionExpired') });
    } else if (error) {
      showFailureToast(error, t, () => void sendDeletion());
    } else {
      showToast({ tone: 'success', message: t('settings.deletion.done') });
    }
  }

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('settings.deletion.question'),
      message: t('settings.deletion.final'),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
      onConfirm: () => void sendDeletion(),
    });
  }

  return (
    <Screen
      header={<Header title={t('settings.deletion.title')} />}
      footer={
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('settings.deletion.action')}
          onPress={confirmDeletion}
          isLoading={isLoading}
        />
      }
    >
      <ScrollContent>
        <Card>
          <IconTile icon="warning-outline" tone="error" size={48} />
          <AppText variant="sectionTitle">{t('settings.deletion.heading')}</AppText>
          <AppText color="secondaryText">{t('settings.deletion.explanation')}</AppText>
        </Card>
        <GroupHeading title={t('settings.deletion.keepCopy')} />
        <ExportPanel />
      </ScrollContent>
    </Screen>
  );
}
