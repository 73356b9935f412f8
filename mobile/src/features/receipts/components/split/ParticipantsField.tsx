import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SplitProps } from './SplitProps';
import { Field } from '../../../../shared/forms/Field';
import { Chip } from '../../../../shared/ui/controls/Chip';
import { useOverlay } from '../../../../shared/ui/overlays/useOverlay';
import { Row } from '../../../../shared/ui/Stack';
import { DebtorPickerSheet } from '../../../debtors/components/DebtorPickerSheet';
import { useParticipantName } from '../../hooks/useParticipantName';
import { LENDER_ID, toggleParticipant } from '../../model/receiptSplit';

export function ParticipantsField({ split, onChange }: SplitProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getName = useParticipantName();
  const [picker, openPicker] = useOverlay();
  const { participantIds } = split;

  return (
    <Field label={t('receipts.participants')}>
      <Row isWrapping style={styles.chips}>
        {Array.from(new Set([LENDER_ID, ...participantIds]), (id) => (
          <Chip
            key={id}
            role="checkbox"
            icon={participantIds.includes(id) ? 'checkmark' : 'person-outline'}
            label={getName(id)}
            isSelected={participantIds.includes(id)}
            onPress={() => onChange(toggleParticipant(split, id))}
          />
        ))}
        <Chip role="button" icon="add" label={t('receipts.addPerson')} onPress={openPicker} />
      </Row>
      <DebtorPickerSheet
        {...picker}
        onSelect={(id) => !participantIds.includes(id) && onChange(toggleParticipant(split, id))}
        onCreate={(initialName) =>
          navigation.navigate('DebtorEditor', { returnScreen: 'Receipt', initialName })
        }
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
