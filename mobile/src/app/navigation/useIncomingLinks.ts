import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import isEqual from 'lodash.isequal';
import { use, useEffect, useEffectEvent } from 'react';

import { parseLink } from '../../shared/navigation/links';
import { useServices } from '../../shared/services/useServices';

/**
 * Navigates to the target of a deep link or a tapped notification. DebtDetail is pushed onto the
 * stack, so an open form keeps its input. Activity pops the stack to Tabs, which triggers the
 * discard confirmation of a dirty form.
 */
export function useIncomingLinks(): void {
  const { subscribeToLinks, pushService } = useServices();
  const navigation = use(NavigationContainerRefContext);

  function openDebt(debtId: string): void {
    const route = navigation?.getCurrentRoute();
    const isOpen = route?.name === 'DebtDetail' && isEqual(route.params, { debtId });
    if (!isOpen) {
      navigation?.dispatch(StackActions.push('DebtDetail', { debtId }));
    }
  }

  const openNotification = useEffectEvent(openDebt);
  const openLink = useEffectEvent((url: string) => {
    const target = parseLink(url);
    if (target?.screen === 'DebtDetail') {
      openDebt(target.debtId);
    } else if (target) {
      navigation?.dispatch(StackActions.popTo('Tabs', target));
    }
  });

  useEffect(() => subscribeToLinks((url) => openLink(url)), [subscribeToLinks]);
  useEffect(() => pushService.onOpen((debtId) => openNotification(debtId)), [pushService]);
}
