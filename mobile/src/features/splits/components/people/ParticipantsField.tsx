import { LENDER_ID, listSplitDebtorIds } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DebtLimitNotice } from './DebtLimitNotice';
import { PeopleSheet } from './PeopleSheet';
import { Field } from '../../../../shared/forms/Field';
import { Chip } from '../../../../shared/ui/controls/Chip';
import { useOverlay } from '../../../../shared/ui/overlays/useOverlay';
import { Row } from '../../../../shared/ui/Stack';
import type { SplitFlow } from '../../hooks/useSplitFlow';
import { toggleParticipant } from '../../model/splitEdits';

export function ParticipantsField({ flow }: { flow: SplitFlow }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheet, openSheet] = useOverlay();
  const { split } = flow.state;
  const { participantIds } = split;

  const limitNotice = (
    <DebtLimitNotice
      newDebtCount={listSplitDebtorIds(split).length}
      onUpgrade={() => navigation.navigate('Paywall', { reason: 'debtLimit' })}
    />
  );

  return (
    <Field label={t('splits.participants')}>
      <Row isWrapping style={styles.chips}>
        {Array.from(new Set([LENDER_ID, ...participantIds]), (id) => (
          <Chip
            key={id}
            role="checkbox"
            icon={participantIds.includes(id) ? 'checkmark' : 'person-outline'}
            label={flow.getName(id)}
            isSelected={participantIds.includes(id)}
            onPress={() => flow.setSplit(toggleParticipant(split, id))}
          />
        ))}
        <Chip role="button" icon="add" label={t('splits.addPeople')} onPress={openSheet} />
      </Row>
      {limitNotice}
      <PeopleSheet {...sheet} flow={flow} limitNotice={limitNotice} />
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
