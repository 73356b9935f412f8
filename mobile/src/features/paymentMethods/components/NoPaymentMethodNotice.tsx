import { type Debt, supportsCurrency } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectUser } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Notice } from '../../../shared/ui/feedback/Notice';

/** Appears while the page of `debt` offers the debtor no way to pay. */
export function NoPaymentMethodNotice({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { paymentMethods } = useAppSelector(selectUser);

  if (paymentMethods.some((method) => supportsCurrency(method.type, debt.currency))) {
    return null;
  }
  return (
    <Notice
      tone="info"
      message={t('paymentMethods.missing', { name: debt.debtorName })}
      action={{
        label: t('paymentMethods.add'),
        onPress: () => navigation.navigate('PaymentMethods'),
      }}
    />
  );
}
