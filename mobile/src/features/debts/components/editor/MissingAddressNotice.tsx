import { getChannelAddress } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { selectDebtor } from '../../../../shared/offline/accountSelectors';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import type { DebtForm } from '../../hooks/useDebtForm';

/** Offers to add the address that a selected channel needs, without leaving the form behind. */
export function MissingAddressNotice({
  form: { control, trigger },
}: {
  form: DebtForm;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [debtorId, channels] = useWatch({ control, name: ['debtorId', 'channels'] });
  const debtor = useAppSelector((state) => selectDebtor(state, debtorId));
  const channel = debtor && channels.find((candidate) => !getChannelAddress(debtor, candidate));

  // The address is added on another screen, so no change to this form clears the channel's error.
  useEffect(() => {
    if (!channel) {
      void trigger('channels');
    }
  }, [channel, trigger]);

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
