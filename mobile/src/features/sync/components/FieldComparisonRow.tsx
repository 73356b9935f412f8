import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../shared/theme/metrics';
import { AppText } from '../../../shared/ui/AppText';
import { useIsNarrowScreen } from '../../../shared/ui/layout/useIsNarrowScreen';
import { Column, Row } from '../../../shared/ui/Stack';
import type { FieldComparison } from '../model/describeConflict';

export function FieldComparisonRow({
  name,
  oldText,
  newText,
  ownText,
}: FieldComparison): ReactNode {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const versions = [
    { label: t('sync.conflict.old'), text: oldText, color: 'secondaryText' },
    { label: t('sync.conflict.new'), text: newText, color: 'text' },
    { label: t('sync.conflict.own'), text: ownText, color: 'accentText' },
  ] as const;

  return (
    <Column gap="xs" style={styles.field}>
      <AppText variant="strongBody">{t(`sync.fields.${name}`)}</AppText>
      {versions
        .filter(({ text }) => text !== undefined)
        .map(({ label, text, color }) => (
          <Row key={label} isWrapping={isNarrowScreen} style={styles.version}>
            <AppText
              variant="small"
              color="secondaryText"
              style={isNarrowScreen ? styles.fullWidthLabel : styles.label}
            >
              {label}
            </AppText>
            <AppText selectable variant="strongSmall" color={color} style={styles.text}>
              {text}
            </AppText>
          </Row>
        ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  version: { alignItems: 'baseline', rowGap: 0 },
  label: { flex: 1 },
  fullWidthLabel: { width: '100%' },
  text: { flex: 3, minWidth: '50%' },
});
