import type { Series } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../../shared/forms/SelectField';
import { joinDetails } from '../../../../shared/text/joinDetails';

/** Shows the `cadence` of a debt's series, and opens SeriesEditor to change it. */
export function SeriesLinkField({ series }: { series: Series }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <SelectField
      label={t('series.repeat')}
      hint={t('series.linkHint')}
      text={joinDetails([
        t(`series.recurrences.${series.cadence}`),
        !series.active && t('series.off'),
      ])}
      icon="chevron-forward"
      onPress={() => navigation.navigate('SeriesEditor', { seriesId: series.id })}
    />
  );
}
