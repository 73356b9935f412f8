import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { useServices } from '../../../../shared/services/useServices';
import { SPACING } from '../../../../shared/theme/metrics';
import { Notice } from '../../../../shared/ui/feedback/Notice';

/** Offers the system's picker when iOS grants access to selected contacts only. */
export function LimitedAccessNotice({ onAccessChange }: { onAccessChange: () => void }): ReactNode {
  const { t } = useTranslation();
  const { addressBook } = useServices();
  const [isLimited, setIsLimited] = useState(false);

  useEffect(() => void addressBook.isAccessLimited().then(setIsLimited), [addressBook]);

  function extendAccess(): void {
    // The system settings offer the same selection if the picker cannot be presented.
    addressBook.presentAccessPicker().then(onAccessChange, () => Linking.openSettings());
  }

  if (!isLimited) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Notice
        tone="info"
        message={t('contacts.limited.message')}
        action={{ label: t('contacts.limited.action'), onPress: extendAccess }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
