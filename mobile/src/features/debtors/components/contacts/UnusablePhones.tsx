import { findPhoneNumberError } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../../shared/services/useServices';
import { SPACING } from '../../../../shared/theme/metrics';
import { AppText } from '../../../../shared/ui/AppText';

/** Lists those of a contact's unparsed `phones` that cannot be imported, each with the reason. */
export function UnusablePhones({ phones }: { phones: string[] }): ReactNode {
  const { t } = useTranslation();
  const { regionCode } = useServices().deviceRegion;

  return [...new Set(phones)].map((phone) => {
    const error = findPhoneNumberError(phone, regionCode);
    return (
      error && (
        <AppText key={phone} variant="subtitle" color="secondaryText" style={styles.text}>
          {t(`contacts.phoneErrors.${error}`, { phone })}
        </AppText>
      )
    );
  });
}

const styles = StyleSheet.create({
  // Aligned with the name beside the row's avatar, and shifted into the row's bottom padding.
  text: { top: -SPACING.md, paddingLeft: 68, paddingRight: SPACING.lg },
});
