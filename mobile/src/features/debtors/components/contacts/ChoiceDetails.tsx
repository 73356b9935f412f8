import { formatPhoneNumber, isValidPhoneNumber } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field } from '../../../../shared/forms/Field';
import { SPACING } from '../../../../shared/theme/metrics';
import { AppText } from '../../../../shared/ui/AppText';
import { ChipGroup } from '../../../../shared/ui/controls/ChipGroup';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import { Column } from '../../../../shared/ui/Stack';
import {
  type ChoiceMatch,
  type ContactChoice,
  getMissingAddresses,
} from '../../model/contactChoice';
import { formatMainAddress } from '../../model/formatMainAddress';

interface ChoiceDetailsProps {
  choice: ContactChoice;
  match: ChoiceMatch | undefined;
  onChange: (choice: ContactChoice) => void;
}

/** Asks whether a chosen contact is the debtor of the same name, and which addresses to use. */
export function ChoiceDetails({ choice, match, onChange }: ChoiceDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { contact, fields } = choice;
  const addresses = match?.isSamePerson ? getMissingAddresses(match.debtor, fields) : fields;
  const phoneText = addresses.phone && formatPhoneNumber(addresses.phone);
  const addressesText = [addresses.email, phoneText].filter(Boolean).join(', ');
  const addressGroups = [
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

  function renderQuestion({ debtor, isSamePerson }: ChoiceMatch): ReactNode {
    const address = formatMainAddress(debtor);
    const label = address
      ? t('contacts.sameName.questionWithAddress', { name: debtor.name, address })
      : t('contacts.sameName.question', { name: debtor.name });

    return (
      <Field label={label}>
        <ChipGroup
          label={label}
          options={[
            { value: 'same', label: t('contacts.sameName.same') },
            { value: 'different', label: t('contacts.sameName.different') },
          ]}
          value={isSamePerson ? 'same' : 'different'}
          onChange={(answer) => onChange({ ...choice, isSamePerson: answer === 'same' })}
        />
      </Field>
    );
  }

  return (
    <Column gap="sm" style={styles.details}>
      {match && !match.isCertain && renderQuestion(match)}
      {addressGroups
        .filter(({ fieldName, options }) => addresses[fieldName] && options.length > 1)
        .map(({ fieldName, label, options }) => (
          <Field key={fieldName} label={label}>
            <ChipGroup
              label={label}
              options={options}
              value={fields[fieldName] ?? ''}
              onChange={(address) =>
                onChange({ ...choice, fields: { ...fields, [fieldName]: address } })
              }
            />
          </Field>
        ))}
      {match?.isSamePerson && addressesText !== '' && (
        <AppText variant="subtitle" color="secondaryText">
          {t('contacts.addsAddresses', { name: match.debtor.name, addresses: addressesText })}
        </AppText>
      )}
      {addresses.phone && !isValidPhoneNumber(addresses.phone) && (
        <Notice tone="warning" message={t('debtors.phoneWarning.message', { phone: phoneText })} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Aligned with the name beside the row's avatar.
  details: { paddingLeft: 68, paddingRight: SPACING.lg },
});
