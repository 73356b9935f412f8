import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../shared/ui/AppText';
import { TextButton, type TextButtonProps } from '../../../shared/ui/controls/TextButton';
import { Row } from '../../../shared/ui/Stack';

interface FooterLinkProps extends TextButtonProps {
  question: string;
}

export function FooterLink({ question, ...buttonProps }: FooterLinkProps): ReactNode {
  return (
    <Row isWrapping style={styles.row}>
      <AppText variant="small" color="secondaryText">
        {question}
      </AppText>
      <TextButton {...buttonProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', rowGap: 0 },
});
