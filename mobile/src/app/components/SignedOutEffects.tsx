import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../shared/services/useServices';
import { removeAccountFromSystem } from '../removeAccountFromSystem';

/** Also runs at each signed-out start, which completes a sign-out that was interrupted. */
export function SignedOutEffects(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();

  useEffect(() => void removeAccountFromSystem(services, t), [services, t]);

  return null;
}
