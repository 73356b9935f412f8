import { type DebtorFields, formatPhoneNumber } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../shared/theme/metrics';
import { AppText } from '../../../../shared/ui/AppText';
import { ChipGroup } from '../../../../shared/ui/controls/ChipGroup';
import { Column } from '../../../../shared/ui/Stack';
import type { ContactChoice } from '../../model/importContacts';

interface AddressChoicesProps extends ContactChoice {
  onChange: (fields: DebtorFields) => void;
}

/** Asks which email address and which number to use, where a contact has several. */
export function AddressChoices({ contact, fields, onChange }: AddressChoicesProps): ReactNode {
  const { t } = useTranslation();
  const groups = [
    {
      fieldName: 'email',
      label: t('contacts.chooseEmail'),
      options: contact.emails.map((value) => ({ value, label: value })),
    },
    {
      fieldName: 'phone',
      label: t('contacts.choosePhone'),
      options: contact.phones.map((value) => ({ value, label: formatPhoneNumber(value) })),
    },
  ] as const;

  return groups
    .filter(({ options }) => options.length > 1)
    .map(({ fieldName, label, options }) => (
      <Column key={fieldName} style={styles.group}>
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
        <ChipGroup
          label={label}
          options={options}
          value={fields[fieldName] ?? ''}
          onChange={(address) => onChange({ ...fields, [fieldName]: address })}
        />
      </Column>
    ));
}

const styles = StyleSheet.create({
  // Aligned with the name beside the row's avatar.
  group: { paddingLeft: 68, paddingRight: SPACING.lg, paddingBottom: SPACING.sm },
});
