import { getLenderDailyLimit } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectUser } from '../../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { AppText } from '../../../../shared/ui/AppText';
import { Card } from '../../../../shared/ui/Card';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import { IconTile } from '../../../../shared/ui/IconTile';
import { RowText } from '../../../../shared/ui/lists/RowText';
import { Row } from '../../../../shared/ui/Stack';

interface ReminderOverviewProps {
  /** Undefined unless the screen follows an import. */
  importedCount: number | undefined;
  unreachableCount: number;
  deferredCount: number;
}

export function ReminderOverview({
  importedCount,
  unreachableCount,
  deferredCount,
}: ReminderOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { emailVerified, plan } = useAppSelector(selectUser);
  const deferral = t('imports.reminders.deferred', {
    count: deferredCount,
    limit: getLenderDailyLimit(emailVerified),
  });

  if (importedCount === 0) {
    return <Notice tone="error" message={t('imports.reminders.refused')} />;
  }

  return (
    <>
      <Card>
        {importedCount !== undefined && (
          <Row gap="md">
            <IconTile icon="checkmark" tone="success" />
            <RowText
              title={t('imports.reminders.imported', { count: importedCount })}
              caption={t('imports.reminders.nothingSent')}
            />
          </Row>
        )}
        <AppText variant="small">{t('imports.reminders.explanation')}</AppText>
      </Card>
      {deferredCount > 0 && (
        <Notice
          tone="warning"
          message={emailVerified ? deferral : `${deferral} ${t('imports.reminders.verify')}`}
        />
      )}
      {unreachableCount > 0 && (
        <Notice
          tone="info"
          message={[
            t('imports.reminders.unreachable', { count: unreachableCount }),
            t(`imports.reminders.addresses.${plan}`),
          ].join(' ')}
        />
      )}
    </>
  );
}
