import { type DebtFields, getChannelAddress } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectDebtor } from '../../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { Notice } from '../../../../shared/ui/feedback/Notice';

/** Links to DebtorEditor if the debtor has no address for one of `channels`. */
export function MissingAddressNotice({
  debtorId,
  channels,
}: Pick<DebtFields, 'debtorId' | 'channels'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const debtor = useAppSelector((state) => selectDebtor(state, debtorId));
  const channel = debtor && channels.find((candidate) => !getChannelAddress(debtor, candidate));

  return (
    channel && (
      <Notice
        tone="warning"
        message={t(`debts.editor.missingAddress.${channel}`, { name: debtor.name })}
        action={{
          label: t(`debts.editor.addAddress.${channel}`),
          onPress: () => navigation.navigate('DebtorEditor', { debtorId }),
        }}
      />
    )
  );
}
