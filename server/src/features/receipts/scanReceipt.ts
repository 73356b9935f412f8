import { pathToFileURL } from 'node:url';

import { type Currency, IMAGE_MIME_TYPES, type ReceiptContent } from '@dueleaf/domain';

import { insertReceipt } from './receiptRepository';
import type { OwnerScope } from '../../database/connection';
import type { UploadedFile } from '../../http/uploads';
import type { RecognizedReceipt, ServerContext } from '../../services';
import { addMilliseconds, DAY_MS } from '../../time/instants';
import type { WriteRunner } from '../accounts/lenderTransaction';
import { validateImage } from '../files/images';
import { type StoredFile, validateUpload } from '../files/validateUpload';
import { consumeRateLimit } from '../rateLimits/accountRateLimits';

interface ScanRequest {
  file: UploadedFile;
  currency: Currency;
  recognize: boolean;
}

const UNUSED_RECEIPT_LIFETIME_MS = 30 * DAY_MS;

const EMPTY_RESULT: RecognizedReceipt = { items: [], totalMinor: null };

/** A failure gives an empty result, so that the lender can enter the items and keep the image. */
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

/** Proposes the content of the image at `storageKey`. It takes seconds, so it must hold no lock. */
async function proposeContent(
  context: ServerContext,
  { currency, recognize }: ScanRequest,
  storageKey: string,
): Promise<ReceiptContent> {
  const imagePath = await context.fileStorage.getReadablePath(storageKey);
  await validateImage(imagePath);
  const result = recognize ? await recognizeImage(context, imagePath, currency) : EMPTY_RESULT;

  const items = result.items.map((item) => ({ ...item, debtorIds: [] }));
  return { currency, totalMinor: result.totalMinor, items };
}

function createReceipt(
  scope: OwnerScope,
  image: StoredFile,
  content: ReceiptContent,
): Promise<string> {
  const expiresAt = addMilliseconds(scope.now, UNUSED_RECEIPT_LIFETIME_MS);
  return insertReceipt(scope, { ...image, ...content, expiresAt });
}

/** Stores the image, and a receipt with its proposed content. */
export async function scanReceipt(
  context: ServerContext,
  scope: OwnerScope,
  request: ScanRequest,
  runWrite: WriteRunner,
): Promise<void> {
  await consumeRateLimit(scope, 'receiptUploads', scope.ownerId);
  const image = await validateUpload(context, request.file, IMAGE_MIME_TYPES);
  const content = await proposeContent(context, request, image.storageKey);
  await runWrite((transaction) => createReceipt(transaction, image, content));
}
