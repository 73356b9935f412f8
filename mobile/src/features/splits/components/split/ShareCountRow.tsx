import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../../../shared/theme/metrics';
import { AppText } from '../../../../shared/ui/AppText';
import { Avatar } from '../../../../shared/ui/Avatar';
import { Tappable } from '../../../../shared/ui/controls/Tappable';
import { IconTile } from '../../../../shared/ui/IconTile';
import { ListRow } from '../../../../shared/ui/lists/ListRow';
import { RowText } from '../../../../shared/ui/lists/RowText';
import { Row } from '../../../../shared/ui/Stack';

const MAX_SHARE_COUNT = 99;

interface ShareCountRowProps {
  name: string;
  count: number;
  onChange: (count: number) => void;
}

export function ShareCountRow({ name, count, onChange }: ShareCountRowProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ListRow>
      <Avatar name={name} size={32} />
      <RowText title={name}>
        <Row gap="xs">
          <Tappable
            isRepeatable
            aria-label={t('splits.fewerShares', { name })}
            disabled={count <= 1}
            onPress={() => onChange(count - 1)}
            style={styles.button}
          >
            <IconTile icon="remove" size={32} />
          </Tappable>
          <AppText variant="smallAmount" isCentered aria-live="polite" style={styles.count}>
            {count}
          </AppText>
          <Tappable
            isRepeatable
            aria-label={t('splits.moreShares', { name })}
            disabled={count >= MAX_SHARE_COUNT}
            onPress={() => onChange(count + 1)}
            style={styles.button}
          >
            <IconTile icon="add" size={32} />
          </Tappable>
        </Row>
      </RowText>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { minWidth: SPACING.xl },
});
