import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../shared/services/useServices';
import { clearAccountIntegrations } from '../clearAccountIntegrations';

/**
 * Calls `clearAccountIntegrations` after a sign-out and at each launch without a session, in case
 * the process ended during the previous call.
 */
export function SignedOutEffects(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();

  useEffect(() => void clearAccountIntegrations(services, t), [services, t]);

  return null;
}
