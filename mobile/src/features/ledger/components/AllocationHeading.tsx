import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../shared/theme/metrics';
import { AppText } from '../../../shared/ui/AppText';
import { TextButton, type TextButtonProps } from '../../../shared/ui/controls/TextButton';
import { Row } from '../../../shared/ui/Stack';

export function AllocationHeading({ action }: { action: TextButtonProps }): ReactNode {
  const { t } = useTranslation();

  return (
    <Row isWrapping style={styles.row}>
      <AppText variant="label" role="heading">
        {t('debts.claim.covers')}
      </AppText>
      <TextButton {...action} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0, marginVertical: -SPACING.sm },
});
