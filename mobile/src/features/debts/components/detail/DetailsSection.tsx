import type { Debt } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { selectSeries } from '../../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { AppText } from '../../../../shared/ui/AppText';
import { LabeledRow } from '../../../../shared/ui/lists/LabeledRow';
import { LinkRow } from '../../../../shared/ui/lists/LinkRow';
import { ListRow } from '../../../../shared/ui/lists/ListRow';
import { Panel } from '../../../../shared/ui/lists/Panel';
import { SectionTitle } from '../../../../shared/ui/SectionTitle';
import { Column } from '../../../../shared/ui/Stack';

export function DetailsSection({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const series = useAppSelector((state) => selectSeries(state, debt.parentSeriesId));

  return (
    <>
      <SectionTitle icon="document-text-outline" title={t('debts.details')} />
      <Panel>
        <LabeledRow
          icon="flag-outline"
          label={t(debt.installmentPlan ? 'debts.installments.lastDate' : 'debts.dueDate')}
          value={formatDay(debt.dueDate)}
        />
        <LabeledRow
          icon="calendar-outline"
          label={t('debts.startDate')}
          value={formatDay(debt.startDate)}
        />
        {debt.loanDate && (
          <LabeledRow
            icon="time-outline"
            label={t('debts.loanDate')}
            value={formatDay(debt.loanDate)}
          />
        )}
        {series && (
          <LinkRow
            icon="repeat-outline"
            label={t('series.repeat')}
            value={t(series.active ? `series.recurrences.${series.cadence}` : 'series.off')}
            onPress={() => navigation.navigate('SeriesList')}
          />
        )}
        {debt.notes && (
          <ListRow>
            <Column isFlexible gap="xs">
              <AppText variant="label" color="secondaryText">
                {t('debts.notes')}
              </AppText>
              <AppText selectable>{debt.notes}</AppText>
            </Column>
          </ListRow>
        )}
      </Panel>
    </>
  );
}
