import type { SplitItem } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { SPACING } from '../../../../shared/theme/metrics';
import { AppText } from '../../../../shared/ui/AppText';
import { Chip } from '../../../../shared/ui/controls/Chip';
import { ListRow } from '../../../../shared/ui/lists/ListRow';
import { RowText } from '../../../../shared/ui/lists/RowText';
import { Row } from '../../../../shared/ui/Stack';
import type { SplitFlow } from '../../hooks/useSplitFlow';
import { toggleAssignment } from '../../model/splitEdits';

interface ItemRowProps {
  flow: SplitFlow;
  item: SplitItem;
  onEdit: () => void;
}

export function ItemRow({ flow, item, onEdit }: ItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { getName, setSplit } = flow;
  const { split } = flow.state;
  const firstNames = split.participantIds.map((id) => getName(id).replace(/ .*/, ''));
  const areFirstNamesUnique = new Set(firstNames).size === firstNames.length;

  return (
    <View>
      <ListRow onPress={onEdit}>
        <RowText title={item.label}>
          <AppText variant="smallAmount">{formatMoney(item.amountMinor, split.currency)}</AppText>
        </RowText>
      </ListRow>
      {split.mode === 'items' && (
        <Row isWrapping style={styles.participants}>
          {split.participantIds.map((id, index) => (
            <Chip
              key={id}
              role="checkbox"
              avatarName={getName(id)}
              label={(areFirstNamesUnique && firstNames[index]) || getName(id)}
              accessibilityLabel={t('splits.assignment', { item: item.label, name: getName(id) })}
              isSelected={item.participantIds.includes(id)}
              onPress={() => setSplit(toggleAssignment(split, item, id))}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  participants: {
    rowGap: 0,
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
