import { pathToFileURL } from 'node:url';

import {
  addMilliseconds,
  checkStorageQuota,
  type Currency,
  DAY_MS,
  IMAGE_MIME_TYPES,
  type Receipt,
} from '@dueleaf/domain';

import { findReceipt, insertReceipt, type ScannedContent } from './receiptRepository';
import type { OwnerScope } from '../../database/connection';
import type { LenderScope } from '../../database/lenderTransaction';
import { validateImage } from '../../files/images';
import type { UploadedFile } from '../../files/uploads';
import { type StoredFile, validateUpload } from '../../files/validateUpload';
import { consumeRateLimit } from '../../security/accountRateLimits';
import type { RecognizedReceipt, ServerContext } from '../../services';

interface ScanRequest {
  file: UploadedFile;
  currency: Currency;
  recognize: boolean;
}

const UNUSED_RECEIPT_LIFETIME_MS = 30 * DAY_MS;

const EMPTY_RESULT: RecognizedReceipt = { items: [], totalMinor: null };

/** Returns `EMPTY_RESULT` on failure, so that the lender can enter the items and keep the image. */
async function recognizeImage(
  { receiptOcr, logger }: ServerContext,
  imagePath: string,
  currency: Currency,
): Promise<RecognizedReceipt> {
  try {
    return await receiptOcr.recognize(pathToFileURL(imagePath).href, currency);
  } catch (error) {
    logger.warn(error, 'Receipt recognition failed');
    return EMPTY_RESULT;
  }
}

/** Recognition takes seconds, so the caller must hold no lock. */
async function extractReceiptContent(
  context: ServerContext,
  { currency, recognize }: ScanRequest,
  storageKey: string,
): Promise<ScannedContent> {
  const imagePath = await context.fileStorage.getReadablePath(storageKey);
  await validateImage(imagePath);
  const result = recognize ? await recognizeImage(context, imagePath, currency) : EMPTY_RESULT;

  const items = result.items.map((item) => ({ ...item, debtorIds: [] }));
  return { currency, totalMinor: result.totalMinor, chargesMinor: result.chargesMinor ?? 0, items };
}

/** Validates the uploaded image and extracts its content. It stores no receipt. */
export async function scanReceipt(
  context: ServerContext,
  scope: OwnerScope,
  request: ScanRequest,
): Promise<StoredFile & ScannedContent> {
  await consumeRateLimit(scope, 'receiptUploads', scope.ownerId);
  const image = await validateUpload(context, request.file, IMAGE_MIME_TYPES);
  return { ...image, ...(await extractReceiptContent(context, request, image.storageKey)) };
}

export async function createReceipt(
  scope: LenderScope,
  scan: StoredFile & ScannedContent,
): Promise<Receipt | undefined> {
  checkStorageQuota(scope.lender, scan.sizeBytes);

  const expiresAt = addMilliseconds(scope.now, UNUSED_RECEIPT_LIFETIME_MS);
  return findReceipt(scope, await insertReceipt(scope, { ...scan, expiresAt }));
}
