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
}

export function DateFields({ form: { control }, canChangeStartDate }: DateFieldsProps): ReactNode {
  const { t } = useTranslation();
  const cellStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale,
  };
  const { today } = useLocalTime();
  const start = useController({ control, name: 'startDate', rules: { deps: 'dueDate' } });
  const due = useController({ control, name: 'dueDate' });
  const loanDate = useWatch({ control, name: 'loanDate' });

  /** A start date past the due date moves the due date with it, keeping the term. */
  function selectStartDate(startDate: CalendarDate): void {
    if (!loanDate && startDate > due.field.value) {
      due.field.onChange(addDays(startDate, countDaysBetween(start.field.value, due.field.value)));
    }
    start.field.onChange(startDate);
  }

  return (
    <Row gap="md" isWrapping style={styles.row}>
      {canChangeStartDate && (
        <View style={cellStyle}>
          <CalendarField
            label={t('debts.startDate')}
            value={start.field.value}
            minimumDate={today}
            error={start.fieldState.error?.message}
            onSelect={selectStartDate}
          />
        </View>
      )}
      <View style={cellStyle}>
        <CalendarField
          label={t('debts.dueDate')}
          value={due.field.value}
          minimumDate={loanDate ?? start.field.value}
          error={due.fieldState.error?.message}
          onSelect={due.field.onChange}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
