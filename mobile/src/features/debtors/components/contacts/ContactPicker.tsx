import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddressBookPlaceholder } from './AddressBookPlaceholder';
import { AddressBookRow } from './AddressBookRow';
import { selectDebtors } from '../../../../shared/offline/account/accountSelectors';
import type { AddressBookEntry } from '../../../../shared/services/AddressBook';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { SPACING } from '../../../../shared/theme/metrics';
import { useTheme } from '../../../../shared/theme/theme';
import { AppText } from '../../../../shared/ui/AppText';
import { Button } from '../../../../shared/ui/controls/Button';
import { SearchableList } from '../../../../shared/ui/lists/SearchableList';
import { Column } from '../../../../shared/ui/Stack';
import { useAddressBookEntries } from '../../hooks/useAddressBookEntries';
import { findMatchingDebtor } from '../../model/findMatchingDebtor';
import type { ContactChoice } from '../../model/importContacts';

interface ContactPickerProps {
  /** If true, a contact that matches an existing debtor is selectable too. */
  isChoosingDebtor: boolean;
  onSubmit: (choices: ContactChoice[]) => void;
}

function getSearchText({ name, emails, phones }: AddressBookEntry): string {
  const compactPhones = phones.map((phone) => phone.replace(/[^+\d]/g, ''));
  return [name, ...emails, ...phones, ...compactPhones].join(' ');
}

export function ContactPicker({ isChoosingDebtor, onSubmit }: ContactPickerProps): ReactNode {
  const { t } = useTranslation();
  const borderColor = useTheme().palette.hairline;
  const [entries, reloadEntries] = useAddressBookEntries();
  const [choicesById, setChoicesById] = useState<Record<string, ContactChoice | undefined>>({});
  const choices = Object.values(choicesById).filter((choice) => choice !== undefined);
  const singleChoice = isChoosingDebtor && choices.length === 1 ? choices[0] : undefined;
  const matchingDebtor = useAppSelector(
    (state) => singleChoice && findMatchingDebtor(selectDebtors(state), singleChoice.contact),
  );

  const setChoice = useCallback((entryId: string, choice: ContactChoice | undefined) => {
    setChoicesById((current) => ({ ...current, [entryId]: choice }));
  }, []);

  if (typeof entries === 'string' || entries.length === 0) {
    return (
      <Column style={styles.placeholder}>
        <AddressBookPlaceholder
          status={typeof entries === 'string' ? entries : 'empty'}
          onRetry={reloadEntries}
        />
      </Column>
    );
  }
  return (
    <>
      <SearchableList
        searchLabel={t('contacts.search')}
        items={entries}
        getSearchText={getSearchText}
        renderRow={(entry) => (
          <AddressBookRow
            entry={entry}
            choice={choicesById[entry.id]}
            canChooseDebtor={isChoosingDebtor}
            onChange={setChoice}
          />
        )}
      />
      <Column gap="sm" style={[styles.footer, { borderColor }]}>
        <AppText variant="subtitle" color="secondaryText" isCentered>
          {t('contacts.privacy')}
        </AppText>
        <Button
          label={
            singleChoice
              ? t('contacts.choose', { name: (matchingDebtor ?? singleChoice.fields).name })
              : t('contacts.add', { count: choices.length })
          }
          isDisabled={choices.length === 0}
          onPress={() => onSubmit(choices)}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { padding: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, borderTopWidth: 1 },
});
