import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showFailureToast } from '../../../shared/api/failureMessages';
import { useAppDispatch } from '../../../shared/store/storeHooks';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { Button } from '../../../shared/ui/controls/Button';
import { showToast } from '../../../shared/ui/feedback/showToast';
import { GroupHeading } from '../../../shared/ui/GroupHeading';
import { IconTile } from '../../../shared/ui/IconTile';
import { Header } from '../../../shared/ui/layout/Header';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';
import { signOut } from '../../auth/api/signOut';
import { useDeleteAccountMutation } from '../api/accountApi';
import { ExportPanel } from '../components/ExportPanel';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const [sendDeletion, { isLoading }] = useDeleteAccountMutation();

  async function deleteAccount(): Promise<void> {
    const { error } = await sendDeletion();
    if (error) {
      showFailureToast(error, t, () => void deleteAccount());
    } else {
      dispatch(signOut());
      showToast({ tone: 'success', message: t('settings.deletion.done') });
    }
  }

  function askBeforeDeleting(): void {
    requestConfirmation({
      title: t('settings.deletion.question'),
      message: t('settings.deletion.final'),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
      onConfirm: () => void deleteAccount(),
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
          onPress={askBeforeDeleting}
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
