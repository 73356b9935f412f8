import { memo, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceDetails } from './ChoiceDetails';
import { UnusablePhones } from './UnusablePhones';
import { selectDebtors } from '../../../../shared/offline/account/accountSelectors';
import type { AddressBookEntry } from '../../../../shared/services/AddressBook';
import { useServices } from '../../../../shared/services/useServices';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { Avatar } from '../../../../shared/ui/Avatar';
import { CheckboxIcon } from '../../../../shared/ui/controls/CheckboxIcon';
import { ListRow } from '../../../../shared/ui/lists/ListRow';
import { RowText } from '../../../../shared/ui/lists/RowText';
import {
  type ChoiceMatch,
  type ContactChoice,
  getMissingAddresses,
} from '../../model/contactChoice';
import { findMatchingDebtor } from '../../model/findMatchingDebtor';
import { formatMainAddress } from '../../model/formatMainAddress';
import { getDefaultDebtorFields, normalizeContact } from '../../model/normalizeContact';

interface AddressBookRowProps {
  entry: AddressBookEntry;
  choice: ContactChoice | undefined;
  match: ChoiceMatch | undefined;
  canChooseDebtor: boolean;
  onChange: (entryId: string, choice: ContactChoice | undefined) => void;
}

export const AddressBookRow = memo(function AddressBookRow({
  entry,
  choice,
  match,
  canChooseDebtor,
  onChange,
}: AddressBookRowProps): ReactNode {
  const { t } = useTranslation();
  const { regionCode } = useServices().deviceRegion;
  const contact = useMemo(() => normalizeContact(entry, regionCode), [entry, regionCode]);
  const debtor = useAppSelector((state) => findMatchingDebtor(selectDebtors(state), contact));
  const fields = choice?.fields ?? getDefaultDebtorFields(contact);

  if (contact.name === '') {
    return null;
  }

  const address = formatMainAddress(fields) ?? t('debtors.noAddress');
  const summary = (
    <>
      <Avatar name={contact.name} size={40} />
      <RowText
        title={contact.name}
        subtitle={debtor ? t('contacts.isDebtor', { name: debtor.name }) : address}
      />
    </>
  );

  const hasNothingToImport =
    debtor && Object.keys(getMissingAddresses(debtor, fields)).length === 0;
  if (hasNothingToImport && !canChooseDebtor && !choice) {
    return <ListRow>{summary}</ListRow>;
  }
  return (
    <>
      <ListRow
        role="checkbox"
        aria-checked={choice !== undefined}
        onPress={() => onChange(entry.id, choice ? undefined : { contact, fields })}
      >
        {summary}
        <CheckboxIcon isChecked={choice !== undefined} />
      </ListRow>
      <UnusablePhones phones={entry.phones} />
      {choice && (
        <ChoiceDetails
          choice={choice}
          match={match}
          onChange={(newChoice) => onChange(entry.id, newChoice)}
        />
      )}
    </>
  );
});
