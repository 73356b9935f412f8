import { isOpenStatus } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useAppSelector } from '../../../../shared/store/storeHooks';
import { RADIUS, SPACING } from '../../../../shared/theme/metrics';
import { useTheme } from '../../../../shared/theme/theme';
import { AppText } from '../../../../shared/ui/AppText';
import { getCardSurface } from '../../../../shared/ui/Card';
import { Tappable } from '../../../../shared/ui/controls/Tappable';
import { Icon } from '../../../../shared/ui/Icon';
import { IconTile } from '../../../../shared/ui/IconTile';
import { Column } from '../../../../shared/ui/Stack';
import { selectDebtGroups } from '../../model/debtGroups';
import { formatGroupProgress } from '../../model/groupTexts';

const MAX_GROUP_COUNT = 10;

/** Links to the newest groups that have an open debt, in a horizontally scrolling row. */
export function OpenGroups(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const surface = getCardSurface(useTheme().palette);
  const groups = useAppSelector(selectDebtGroups)
    .filter(({ debts }) => debts.some(({ status }) => isOpenStatus(status)))
    .slice(0, MAX_GROUP_COUNT);

  if (groups.length === 0) {
    return null;
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {groups.map((group) => (
        <Tappable
          key={group.batchId}
          onPress={() => navigation.navigate('Group', { batchId: group.batchId })}
          style={[styles.tile, surface]}
        >
          <IconTile icon="people-outline" size={32} />
          <Column style={styles.texts}>
            <AppText variant="strongSmall" numberOfLines={1} style={styles.title}>
              {group.title}
            </AppText>
            <AppText variant="subtitle" color="secondaryText">
              {formatGroupProgress(group, t)}
            </AppText>
          </Column>
          <Icon name="chevron-forward" size={16} />
        </Tappable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  texts: { flexGrow: 1 },
  title: { maxWidth: 180 },
});
