import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GradientButton } from './GradientButton';
import { SPACING } from '../../../shared/theme/metrics';
import { AppText } from '../../../shared/ui/AppText';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { Header } from '../../../shared/ui/layout/Header';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { Column } from '../../../shared/ui/Stack';

interface AuthFormProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  submitLabel: string;
  formState: { isSubmitting: boolean; errors: { root?: { message?: string } } };
  onSubmit: () => void;
  footer?: ReactNode;
}

export function AuthForm({
  title,
  subtitle,
  submitLabel,
  formState: { isSubmitting, errors },
  onSubmit,
  footer,
  children,
}: AuthFormProps): ReactNode {
  return (
    <Screen header={<Header />}>
      <ScrollContent contentContainerStyle={styles.content}>
        <Column gap="xs" style={styles.heading}>
          <AppText variant="display" role="heading">
            {title}
          </AppText>
          <AppText color="secondaryText">{subtitle}</AppText>
        </Column>
        {children}
        {errors.root?.message && <Notice tone="error" message={errors.root.message} />}
        <GradientButton label={submitLabel} onPress={onSubmit} isLoading={isSubmitting} />
        {footer}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
  heading: { marginBottom: SPACING.sm },
});
