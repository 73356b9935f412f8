import { FREE_OPEN_DEBT_LIMIT } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServerConfig } from '../../../shared/api/useServerConfig';
import type { PaletteColor } from '../../../shared/theme/palette';
import { AppText } from '../../../shared/ui/AppText';
import { Icon } from '../../../shared/ui/Icon';
import { ListRow } from '../../../shared/ui/lists/ListRow';
import { Panel } from '../../../shared/ui/lists/Panel';
import { Column, Row } from '../../../shared/ui/Stack';

const MIN_LABEL_WIDTH = 96;

/** Text, or whether the plan includes the feature. */
type CellValue = string | boolean;

function PlanCell({ value, color }: { value: CellValue; color: PaletteColor }): ReactNode {
  const { t } = useTranslation();

  if (typeof value === 'string') {
    return (
      <AppText
        variant="label"
        color={color}
        isCentered
        maxFontSizeMultiplier={1.1}
        style={styles.cell}
      >
        {value}
      </AppText>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t(value ? 'plans.included' : 'plans.notIncluded')}
      style={styles.cell}
    >
      <Icon name={value ? 'checkmark-circle' : 'remove'} size={22} color={color} />
    </View>
  );
}

function FeatureRow(props: { label: string; free: CellValue; pro: CellValue }): ReactNode {
  const { fontScale } = useWindowDimensions();

  return (
    <ListRow>
      <Row isFlexible isWrapping style={styles.row}>
        <Column style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          <AppText variant="small">{props.label}</AppText>
        </Column>
        <Row gap="xs">
          <PlanCell value={props.free} color="secondaryText" />
          <PlanCell value={props.pro} color="accentText" />
        </Row>
      </Row>
    </ListRow>
  );
}

export function PlanComparison(): ReactNode {
  const { t } = useTranslation();
  const isSmsAvailable = useServerConfig()?.smsAvailable;

  return (
    <Panel>
      <FeatureRow label={t('plans.plan')} free={t('plans.names.free')} pro={t('plans.names.pro')} />
      <FeatureRow
        label={t('plans.features.openDebts')}
        free={String(FREE_OPEN_DEBT_LIMIT)}
        pro={t('plans.unlimited')}
      />
      <FeatureRow label={t('plans.features.email')} free pro />
      {isSmsAvailable && <FeatureRow label={t('plans.features.sms')} free={false} pro />}
      <FeatureRow label={t('series.title')} free={false} pro />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  label: { flexGrow: 1, flexShrink: 1 },
  cell: { width: 70, alignItems: 'center' },
});
