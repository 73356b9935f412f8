import {
  type ChannelAddresses,
  type Debt,
  type Debtor,
  listReplacedChannels,
  wasLinkSent,
} from '@dueleaf/domain';

import { selectDebtsOfDebtor } from '../../../shared/offline/account/accountSelectors';
import { useRuleContext } from '../../../shared/offline/account/useRuleContext';
import { useAppSelector } from '../../../shared/store/storeHooks';

/** Returns a function that lists the debts whose links are replaced if the debtor gets `addresses`. */
export function useReplacedLinks(
  debtor: Debtor | undefined,
): (addresses: ChannelAddresses) => Debt[] {
  const getRuleContext = useRuleContext();
  const debts = useAppSelector((state) => selectDebtsOfDebtor(state, debtor?.id ?? ''));

  return (addresses) => {
    const channels = debtor ? listReplacedChannels(debtor, addresses) : [];
    const { now } = getRuleContext();
    return debts.filter((debt) => wasLinkSent(debt, channels, now));
  };
}
