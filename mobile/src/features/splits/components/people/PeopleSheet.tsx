import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PeopleList } from './PeopleList';
import { SPACING } from '../../../../shared/theme/metrics';
import { Button } from '../../../../shared/ui/controls/Button';
import { Chip } from '../../../../shared/ui/controls/Chip';
import { BottomSheet } from '../../../../shared/ui/overlays/BottomSheet';
import type { OverlayState } from '../../../../shared/ui/overlays/Overlay';
import { Column, Row } from '../../../../shared/ui/Stack';
import { ContactImportSheet } from '../../../debtors/components/contacts/ContactImportSheet';
import { useContactImport } from '../../../debtors/hooks/useContactImport';
import type { SplitFlow } from '../../hooks/useSplitFlow';
import { addParticipants } from '../../model/splitEdits';

interface PeopleSheetProps extends OverlayState {
  flow: SplitFlow;
  limitNotice: ReactNode;
}

export function PeopleSheet({
  flow,
  limitNotice,
  isVisible,
  onClose,
}: PeopleSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contactImport = useContactImport();

  function renderActions(initialName: string): ReactNode {
    return (
      <Row isWrapping style={styles.actions}>
        <Chip
          role="button"
          icon="person-add-outline"
          label={t('debtors.new')}
          onPress={() =>
            navigation.navigate('DebtorEditor', { returnScreen: 'Split', initialName })
          }
        />
        {contactImport.isAvailable && (
          <Chip
            role="button"
            icon="book-outline"
            label={t('contacts.import')}
            onPress={contactImport.openSheet}
          />
        )}
      </Row>
    );
  }

  return (
    <>
      <BottomSheet
        isVisible={isVisible && !contactImport.sheet.isVisible}
        onClose={onClose}
        hasFixedHeight
        title={t('splits.participants')}
      >
        <PeopleList flow={flow} renderActions={renderActions} />
        <Column gap="sm" style={styles.footer}>
          {limitNotice}
          <Button label={t('common.done')} onPress={onClose} />
        </Column>
      </BottomSheet>
      <ContactImportSheet
        {...contactImport.sheet}
        onChoose={(id) => flow.setSplit(addParticipants(flow.state.split, [id]))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { rowGap: 0, paddingHorizontal: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
