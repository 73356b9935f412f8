import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { ListRow } from '../lists/ListRow';
import { Panel } from '../lists/Panel';
import { Column } from '../Stack';

const TITLE_WIDTHS = ['70%', '50%', '80%', '60%'] as const;

function SkeletonBar({ width, height }: { width: DimensionValue; height: number }): ReactNode {
  const backgroundColor = useTheme().palette.pressed;

  return <View style={{ width, height, backgroundColor, borderRadius: RADIUS.capsule }} />;
}

export function SkeletonRows(): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Panel>
        {TITLE_WIDTHS.map((titleWidth) => (
          <ListRow key={titleWidth}>
            <SkeletonBar width={44} height={44} />
            <Column isFlexible gap="sm">
              <SkeletonBar width={titleWidth} height={14} />
              <SkeletonBar width="40%" height={10} />
            </Column>
            <SkeletonBar width={72} height={24} />
          </ListRow>
        ))}
      </Panel>
    </View>
  );
}
