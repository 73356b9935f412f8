import { FREE_OPEN_DEBT_LIMIT } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  selectAreRecordsLoaded,
  selectOpenDebtCount,
} from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { LabeledRow } from '../../../shared/ui/lists/LabeledRow';
import { LinkRow } from '../../../shared/ui/lists/LinkRow';
import { Panel } from '../../../shared/ui/lists/Panel';
import { selectIsPro } from '../../plans/model/planSelectors';

export function PlanPanel(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useAppSelector(selectIsPro);
  const areRecordsLoaded = useAppSelector(selectAreRecordsLoaded);
  const openDebtCount = useAppSelector(selectOpenDebtCount);

  return (
    <Panel>
      {(isPro || areRecordsLoaded) && (
        <LabeledRow
          icon="list-outline"
          label={t('plans.features.openDebts')}
          value={
            isPro
              ? t('plans.unlimited')
              : t('plans.usage', { used: openDebtCount, limit: FREE_OPEN_DEBT_LIMIT })
          }
        />
      )}
      {!isPro && (
        <LinkRow
          icon="leaf-outline"
          label={t('plans.upgrade')}
          onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
        />
      )}
    </Panel>
  );
}
