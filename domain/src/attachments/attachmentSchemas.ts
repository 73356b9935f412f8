import { z } from 'zod';

import { instantSchema } from '../dates/calendarDate';
import { idSchema } from '../text/textSchemas';

export const MAX_ATTACHMENTS_PER_DEBT = 5;
export const MAX_FILE_BYTES = 10 * 1024 * 1024;

/** SVG is excluded because it can hold scripts, and HEIC because the server cannot decode it. */
export const IMAGE_MIME_TYPES: readonly string[] = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/gif',
];
export const ATTACHMENT_MIME_TYPES: readonly string[] = [...IMAGE_MIME_TYPES, 'application/pdf'];

export const attachmentSchema = z.object({
  id: idSchema,
  debtId: idSchema,
  fileName: z.string(),
  mimeType: z.string().describe('Detected from the content'),
  sizeBytes: z.int(),
  storageKey: z.string(),
  createdAt: instantSchema,
});
export type Attachment = z.infer<typeof attachmentSchema>;
