import { PAYMENT_METHOD_TYPES } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { selectUser } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { Icon } from '../../../shared/ui/Icon';
import { IconTile } from '../../../shared/ui/IconTile';
import { Header } from '../../../shared/ui/layout/Header';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { ListRow } from '../../../shared/ui/lists/ListRow';
import { Panel } from '../../../shared/ui/lists/Panel';
import { RowText } from '../../../shared/ui/lists/RowText';
import { PAYMENT_METHOD_ICONS, summarizePaymentMethod } from '../model/paymentMethodDisplay';

export function PaymentMethodsScreen({ navigation }: ScreenProps<'PaymentMethods'>): ReactNode {
  const { t } = useTranslation();
  const { paymentMethods } = useAppSelector(selectUser);

  return (
    <Screen header={<Header title={t('paymentMethods.title')} />}>
      <ScrollContent>
        <Notice tone="info" message={t('paymentMethods.explanation')} />
        <Panel>
          {PAYMENT_METHOD_TYPES.map((type) => {
            const method = paymentMethods.find((candidate) => candidate.type === type);
            return (
              <ListRow
                key={type}
                onPress={() => navigation.navigate('PaymentMethodEditor', { type })}
              >
                <IconTile icon={PAYMENT_METHOD_ICONS[type]} tone={method ? 'accent' : 'neutral'} />
                <RowText
                  title={t(`paymentMethods.types.${type}`)}
                  subtitle={method && summarizePaymentMethod(method)}
                />
                <Icon name={method ? 'checkmark-circle' : 'add'} size={22} color="accentText" />
              </ListRow>
            );
          })}
        </Panel>
      </ScrollContent>
    </Screen>
  );
}
