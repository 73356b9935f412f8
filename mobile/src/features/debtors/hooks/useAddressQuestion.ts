import {
  type ChannelAddresses,
  type Debtor,
  getChannelAddress,
  hasReplies,
  listReplacedChannels,
} from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { useReplacedLinks } from './useReplacedLinks';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';

/**
 * Returns a function that calls `onAnswer`. If `addresses` replaces one whose link has replies, it
 * first asks whether that address was the debtor's.
 */
export function useAddressQuestion(
  debtor: Debtor | undefined,
): (addresses: ChannelAddresses, onAnswer: (wasAddressWrong?: boolean) => void) => void {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const listDebtsWithNewLink = useReplacedLinks(debtor);

  return (addresses, onAnswer) => {
    if (!debtor || !listDebtsWithNewLink(addresses).some(hasReplies)) {
      onAnswer();
      return;
    }

    const address = listReplacedChannels(debtor, addresses)
      .map((channel) => getChannelAddress(debtor, channel))
      .join(', ');
    requestConfirmation({
      title: t('debtors.oldAddress.title', { name: debtor.name }),
      message: t('debtors.oldAddress.message', { address }),
      confirmLabel: t('debtors.oldAddress.keep'),
      onConfirm: () => onAnswer(false),
      alternative: { label: t('debtors.oldAddress.clear'), onConfirm: () => onAnswer(true) },
    });
  };
}
