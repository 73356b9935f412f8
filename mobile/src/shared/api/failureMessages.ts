import type { TFunction } from 'i18next';

import type { FailureCode } from './requestResult';
import { showToast } from '../ui/feedback/showToast';

export function getFailureMessage(code: string | undefined, t: TFunction): string {
  // A newer server may send a code that this version does not know.
  return t([`errors.${code as FailureCode}`, 'errors.internal_error']);
}

/** Shows why a request failed, with a retry button if the server did not answer. */
export function showFailureToast(
  { code }: { code?: string },
  t: TFunction,
  onRetry: () => void,
): void {
  const isConnectionFailure = code === 'timeout' || code === 'network_error';
  showToast({
    tone: 'error',
    message: getFailureMessage(code, t),
    action: isConnectionFailure ? { label: t('common.retry'), onPress: onRetry } : undefined,
  });
}
