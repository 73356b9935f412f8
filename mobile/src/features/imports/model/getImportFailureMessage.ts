import type { TFunction } from 'i18next';

import { getFailureMessage } from '../../../shared/api/failureMessages';
import type { FailureCode } from '../../../shared/api/requestResult';

export function getImportFailureMessage(code: FailureCode, t: TFunction): string {
  switch (code) {
    case 'payload_too_large':
    case 'unsupported_media_type':
    case 'network_error':
    case 'file_missing':
      return t(`imports.failures.${code}`);
    default:
      return getFailureMessage(code, t);
  }
}
