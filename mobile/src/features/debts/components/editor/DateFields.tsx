import { addDays, type CalendarDate, countDaysBetween } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CalendarField } from '../../../../shared/forms/CalendarField';
import { useLocalTime } from '../../../../shared/time/useLocalTime';
import { Row } from '../../../../shared/ui/Stack';
import type { DebtForm } from '../../hooks/useDebtForm';

const MIN_FIELD_WIDTH = 120;

interface DateFieldsProps {
  form: DebtForm;
  canChangeStartDate: boolean;
  /** Edits `plan.firstDueDate` in place of `dueDate`. */
  hasPlan?: boolean;
}

export function DateFields({
  form: { control },
  canChangeStartDate,
  hasPlan,
}: DateFieldsProps): ReactNode {
  const { t } = useTranslation();
  const cellStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale,
  };
  const { today } = useLocalTime();
  const startDateController = useController({
    control,
    name: 'startDate',
    rules: { deps: ['dueDate', 'repaidText', 'plan'] },
  });
  const dueDateController = useController({
    control,
    name: hasPlan ? 'plan.firstDueDate' : 'dueDate',
  });
  const loanDate = useWatch({ control, name: 'loanDate' });

  /**
   * If `startDate` is after `dueDate` and `loanDate` is null, shifts `dueDate` by the same number
   * of days.
   */
  function selectStartDate(startDate: CalendarDate): void {
    if (!loanDate && startDate > dueDateController.field.value) {
      dueDateController.field.onChange(
        addDays(
          startDate,
          countDaysBetween(startDateController.field.value, dueDateController.field.value),
        ),
      );
    }
    startDateController.field.onChange(startDate);
  }

  return (
    <Row gap="md" isWrapping style={styles.row}>
      {canChangeStartDate && (
        <View style={cellStyle}>
          <CalendarField
            label={t('debts.startDate')}
            value={startDateController.field.value}
            minimumDate={today}
            error={startDateController.fieldState.error?.message}
            onSelect={selectStartDate}
          />
        </View>
      )}
      <View style={cellStyle}>
        <CalendarField
          label={t(hasPlan ? 'debts.installments.firstDate' : 'debts.dueDate')}
          value={dueDateController.field.value}
          minimumDate={loanDate ?? startDateController.field.value}
          error={dueDateController.fieldState.error?.message}
          onSelect={dueDateController.field.onChange}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
