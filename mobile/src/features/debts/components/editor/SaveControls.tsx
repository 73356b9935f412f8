import { type Debt, getChannelAddress } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { selectDebtor } from '../../../../shared/offline/account/accountSelectors';
import { useRuleContext } from '../../../../shared/offline/account/useRuleContext';
import { selectIsOffline } from '../../../../shared/offline/sync/syncStatusSlice';
import { useReminderForecast } from '../../../../shared/reminders/useReminderForecast';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../shared/theme/metrics';
import { AppText } from '../../../../shared/ui/AppText';
import { Button } from '../../../../shared/ui/controls/Button';
import { Tappable } from '../../../../shared/ui/controls/Tappable';
import { Icon } from '../../../../shared/ui/Icon';
import { BottomSheet } from '../../../../shared/ui/overlays/BottomSheet';
import { useOverlay } from '../../../../shared/ui/overlays/useOverlay';
import type { DebtForm } from '../../hooks/useDebtForm';
import { useSavedDebt } from '../../hooks/useSavedDebt';
import { describeSaveOutcome } from '../../model/describeSaveOutcome';
import { DraftPreview } from '../preview/DraftPreview';

interface SaveControlsProps {
  form: DebtForm;
  originalDebt: Debt | undefined;
  onSave: () => void;
}

/** The Save button, below a line that says what it sends and opens the preview. */
export function SaveControls({ form, originalDebt, onSave }: SaveControlsProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { getNextMessages } = useReminderForecast();
  const getRuleContext = useRuleContext();
  const isOffline = useAppSelector(selectIsOffline);
  const debt = useSavedDebt(form, originalDebt);
  const debtor = useAppSelector((state) => selectDebtor(state, debt.debtorId));
  const [sheet, openSheet] = useOverlay();

  if (!debtor) {
    return <Button icon="checkmark" label={t('common.save')} onPress={onSave} />;
  }

  const reminders = getNextMessages(debt).filter(({ channel }) =>
    getChannelAddress(debtor, channel),
  );
  const { summary, saveLabel } = describeSaveOutcome(
    { debt, debtorName: debtor.name, reminders },
    { now: getRuleContext().now, isOffline, formatInstant, t },
  );

  // Only a valid form has an exact message. An invalid `reminderMessage` is corrected in the sheet.
  const openPreview = form.handleSubmit(
    openSheet,
    (errors) => errors.reminderMessage && openSheet(),
  );

  return (
    <>
      {reminders.length > 0 ? (
        <Tappable onPress={() => void openPreview()} style={styles.line}>
          <AppText variant="small" style={styles.summary}>
            {summary}
          </AppText>
          <AppText variant="strongSmall" color="accentText">
            {t('reminders.message.open')}
          </AppText>
          <Icon name="chevron-forward" size={16} color="accentText" />
        </Tappable>
      ) : (
        <AppText variant="small" color="secondaryText" isCentered>
          {summary}
        </AppText>
      )}
      <Button icon="checkmark" label={saveLabel} onPress={onSave} />
      <BottomSheet {...sheet} title={t('reminders.message.title')}>
        <DraftPreview form={form} originalDebt={originalDebt} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  summary: { flex: 1 },
});
