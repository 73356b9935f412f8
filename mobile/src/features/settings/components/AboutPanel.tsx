import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenPrivacyPage } from '../../../shared/navigation/useOpenPrivacyPage';
import { useServices } from '../../../shared/services/useServices';
import { LabeledRow } from '../../../shared/ui/lists/LabeledRow';
import { LinkRow } from '../../../shared/ui/lists/LinkRow';
import { Panel } from '../../../shared/ui/lists/Panel';

export function AboutPanel(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const openPrivacyPage = useOpenPrivacyPage();

  return (
    <Panel>
      <LinkRow
        icon="shield-checkmark-outline"
        label={t('common.privacy')}
        onPress={openPrivacyPage}
      />
      <LabeledRow
        icon="information-circle-outline"
        label={t('settings.version')}
        value={appVersion}
      />
    </Panel>
  );
}
