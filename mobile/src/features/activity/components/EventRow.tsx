import type { AuditEvent, AuditEventType } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldChangeList } from './FieldChangeList';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { joinDetails } from '../../../shared/text/joinDetails';
import { AppText } from '../../../shared/ui/AppText';
import { IconTile } from '../../../shared/ui/IconTile';
import { useIsNarrowScreen } from '../../../shared/ui/layout/useIsNarrowScreen';
import { ListRow } from '../../../shared/ui/lists/ListRow';
import { Column } from '../../../shared/ui/Stack';
import { describeEvent } from '../model/describeEvent';
import { EVENT_APPEARANCE } from '../model/eventAppearance';

interface EventRowProps {
  event: AuditEvent;
  eventCount: number;
  /** If true, the row omits `event.debtTitle` and does not navigate to the debt. */
  isInHistory?: boolean;
  isUnderDayHeading?: boolean;
}

const MESSAGE_EVENT_TYPES: AuditEventType[] = [
  'claimed_paid',
  'claim_rejected',
  'disputed',
  'dispute_answered',
];

export const EventRow = memo(function EventRow({
  event,
  eventCount,
  isInHistory = false,
  isUnderDayHeading = false,
}: EventRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatDay, formatTime, formatInstant } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const quotedMessage = MESSAGE_EVENT_TYPES.includes(event.type) && event.detail;
  const isGroup = eventCount > 1 && event.type !== 'viewed';

  function openDebt(): void {
    navigation.navigate('DebtDetail', { debtId: event.debtId });
  }

  return (
    <ListRow onPress={isInHistory ? undefined : openDebt}>
      <IconTile {...EVENT_APPEARANCE[event.type]} />
      <Column isFlexible>
        <AppText variant="small">
          {describeEvent(event, formatMoney(event.amountMinor, event.currency), t)}
        </AppText>
        {event.type === 'promised' && event.detail && (
          <AppText variant="label">{formatDay(event.detail)}</AppText>
        )}
        {isInHistory && event.fieldChanges && (
          <FieldChangeList fieldChanges={event.fieldChanges} currency={event.currency} />
        )}
        {quotedMessage && (
          <AppText variant="subtitle" numberOfLines={isInHistory ? undefined : 2}>
            {t('common.quotation', { text: quotedMessage })}
          </AppText>
        )}
        <AppText variant="subtitle" color="secondaryText" numberOfLines={isNarrowScreen ? 2 : 1}>
          {joinDetails([
            isUnderDayHeading ? formatTime(event.at) : formatInstant(event.at),
            eventCount > 1 && !isGroup && t('activity.repeatCount', { count: eventCount }),
            !isInHistory &&
              (isGroup ? t('activity.debtCount', { count: eventCount }) : event.debtTitle),
          ])}
        </AppText>
      </Column>
    </ListRow>
  );
});
