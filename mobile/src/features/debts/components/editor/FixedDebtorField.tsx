import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../../../shared/forms/Field';
import { AppText } from '../../../../shared/ui/AppText';
import { Avatar } from '../../../../shared/ui/Avatar';
import { Column, Row } from '../../../../shared/ui/Stack';

/** Replaces `DebtorField` for a debt with payments. */
export function FixedDebtorField({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <Field label={t('debts.editor.debtor')} hint={t('debts.editor.fixedByPayments')}>
      <Row>
        <Avatar name={name} size={32} />
        <Column isFlexible>
          <AppText>{name}</AppText>
        </Column>
      </Row>
    </Field>
  );
}
