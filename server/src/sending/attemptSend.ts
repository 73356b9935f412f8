import type { AttemptResult, Channel } from '@dueleaf/domain';
import type { FastifyBaseLogger } from 'fastify';

import { SendError } from './SendError';
import type { SendAcknowledgement } from '../services';

export interface SendResult extends SendAcknowledgement, AttemptResult {
  isThrottled?: boolean;
  error: string | null;
}

const MAX_ERROR_LENGTH = 500;
const ADDRESS_PATTERN = /\S+@\S+|\+?\d{7,}/g;

/** A provider's reply can quote the address, and can hold characters that PostgreSQL rejects. */
function sanitizeError(cause: unknown): string {
  return String(cause)
    .slice(0, MAX_ERROR_LENGTH)
    .replace(ADDRESS_PATTERN, '[address]')
    .replaceAll('\0', '')
    .toWellFormed();
}

/** Never rejects. An error of `sendMessage` is logged with `logFields`, and returned. */
export async function attemptSend(
  logger: FastifyBaseLogger,
  logFields: { ownerId: string; channel: Channel; kind: string },
  sendMessage: () => Promise<SendAcknowledgement>,
): Promise<SendResult> {
  try {
    const { providerMessageId } = await sendMessage();
    return { result: 'sent', providerMessageId, error: null };
  } catch (cause) {
    const error = sanitizeError(cause);
    const { result, isThrottled } =
      cause instanceof SendError ? cause : new SendError('failed', error);

    logger.warn({ ...logFields, result, error }, 'A message could not be sent');
    return { result, isThrottled, jitter: Math.random(), providerMessageId: null, error };
  }
}
