import { LENDER_ID, type SplitShares } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { joinDetails } from '../../../../shared/text/joinDetails';
import { RADIUS, SPACING } from '../../../../shared/theme/metrics';
import { useTheme } from '../../../../shared/theme/theme';
import { AppText } from '../../../../shared/ui/AppText';
import { getCardSurface } from '../../../../shared/ui/Card';
import { Column } from '../../../../shared/ui/Stack';
import type { SplitFlow } from '../../hooks/useSplitFlow';

interface ShareTilesProps {
  flow: SplitFlow;
  shares: SplitShares;
}

/** Shows each participant's current share in a horizontally scrolling row. */
export function ShareTiles({ flow: { state, getName }, shares }: ShareTilesProps): ReactNode {
  const surface = getCardSurface(useTheme().palette);
  const { formatMoney } = useFormatters();
  const { currency, participantIds } = state.split;

  const tiles = shares.debtorShares.map(({ debtorId, amountMinor }) => ({
    participantId: debtorId,
    amountMinor,
  }));
  const assignedLenderMinor = shares.lenderMinor - shares.unassignedMinor;
  if (participantIds.includes(LENDER_ID)) {
    tiles.push({ participantId: LENDER_ID, amountMinor: assignedLenderMinor });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {tiles.map(({ participantId, amountMinor }) => (
        <Column
          key={participantId}
          accessible
          aria-label={joinDetails([getName(participantId), formatMoney(amountMinor, currency)])}
          style={[styles.tile, surface]}
        >
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.name}
          >
            {getName(participantId)}
          </AppText>
          <AppText variant="smallAmount" color="accentText">
            {formatMoney(amountMinor, currency)}
          </AppText>
        </Column>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  row: { flexGrow: 1, gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  name: { maxWidth: 120 },
});
