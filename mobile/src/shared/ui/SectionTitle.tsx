import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { getCardSurface } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Stack';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';

interface SectionTitleProps {
  title: string;
  icon: IconName;
  action?: ReactNode;
}

export function SectionTitle({ title, icon, action }: SectionTitleProps): ReactNode {
  const { palette } = useTheme();

  return (
    <Row isWrapping style={styles.row}>
      <Row style={[styles.capsule, getCardSurface(palette)]}>
        <IconTile icon={icon} size={32} />
        <AppText variant="sectionTitle" role="heading" style={styles.title}>
          {title}
        </AppText>
      </Row>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0, marginTop: SPACING.xs },
  capsule: {
    flexShrink: 1,
    borderRadius: RADIUS.panel,
    padding: SPACING.xs,
    paddingRight: SPACING.md,
  },
  title: { flexShrink: 1 },
});
