import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Row } from '../Stack';

interface StepIndicatorProps {
  stepIndex: number;
  stepCount: number;
}

export function StepIndicator({ stepIndex, stepCount }: StepIndicatorProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();

  return (
    <Row
      gap="xs"
      accessible
      role="progressbar"
      aria-label={t('common.stepCount', { number: stepIndex + 1, total: stepCount })}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index <= stepIndex ? palette.accent : palette.outline },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { width: SPACING.lg, height: 6, borderRadius: RADIUS.capsule },
});
