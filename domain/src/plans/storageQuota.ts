import type { Plan } from './planLimits';
import { ApiError } from '../api/ApiError';

const STORAGE_QUOTA_BYTES: Record<Plan, number> = { free: 500 * 1024 ** 2, pro: 10 * 1024 ** 3 };

/** Throws unless a new file of `sizeBytes` fits in the quota of `plan` in addition to `storedBytes`. */
export function checkStorageQuota(
  { plan, storedBytes }: { plan: Plan; storedBytes: number },
  sizeBytes: number,
): void {
  const quotaBytes = STORAGE_QUOTA_BYTES[plan];
  if (storedBytes + sizeBytes > quotaBytes) {
    throw new ApiError(
      'storage_quota_exceeded',
      `sizeBytes ${sizeBytes} plus storedBytes ${storedBytes} exceeds the storage quota of plan ${plan}, ${quotaBytes} bytes`,
    );
  }
}
