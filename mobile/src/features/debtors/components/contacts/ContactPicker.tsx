import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddressBookPlaceholder } from './AddressBookPlaceholder';
import { AddressBookRow } from './AddressBookRow';
import { LimitedAccessNotice } from './LimitedAccessNotice';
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
import { type ContactChoice, matchChoices } from '../../model/contactChoice';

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
  const debtors = useAppSelector(selectDebtors);
  // A `Map` keeps the order of selection, so each choice is matched against the earlier ones.
  const [choicesById, setChoicesById] = useState(new Map<string, ContactChoice>());
  const choices = [...choicesById.values()];
  const matchesById = useMemo(
    () => matchChoices(debtors, [...choicesById.values()]),
    [debtors, choicesById],
  );

  const setChoice = useCallback((entryId: string, choice: ContactChoice | undefined) => {
    setChoicesById((currentChoices) => {
      const nextChoices = new Map(currentChoices);
      if (choice) {
        nextChoices.set(entryId, choice);
      } else {
        nextChoices.delete(entryId);
      }
      return nextChoices;
    });
  }, []);

  function getSubmitLabel(): string {
    const match = [...matchesById.values()].find(({ isSamePerson }) => isSamePerson);
    if (isChoosingDebtor && choices[0] && choices.length === 1) {
      return t('contacts.choose', { name: (match?.debtor ?? choices[0].fields).name });
    }
    return t(match ? 'contacts.importChosen' : 'contacts.add', { count: choices.length });
  }

  const accessNotice = <LimitedAccessNotice onAccessChange={reloadEntries} />;

  if (typeof entries === 'string' || entries.length === 0) {
    return (
      <>
        {entries !== 'loading' && accessNotice}
        <Column style={styles.placeholder}>
          <AddressBookPlaceholder
            status={typeof entries === 'string' ? entries : 'empty'}
            onRetry={reloadEntries}
          />
        </Column>
      </>
    );
  }
  return (
    <>
      <SearchableList
        searchLabel={t('contacts.search')}
        items={entries}
        getSearchText={getSearchText}
        header={accessNotice}
        renderRow={(entry) => (
          <AddressBookRow
            entry={entry}
            choice={choicesById.get(entry.id)}
            match={matchesById.get(entry.id)}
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
          label={getSubmitLabel()}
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
