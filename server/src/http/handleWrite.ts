import { ApiError } from '@dueleaf/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { findIdempotencyRecord, insertIdempotencyRecord } from './idempotencyRepository';
import type { OwnerScope } from '../database/connection';
import {
  type LenderScope,
  type LenderTransaction,
  runLenderTransaction,
} from '../database/lenderTransaction';
import { computeSha256 } from '../security/tokens';
import type { ServerContext } from '../services';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in lender. Set only on routes behind `requireSession`. */
    scope: LenderScope;
  }
}

export const writeHeadersSchema = z.looseObject({
  'idempotency-key': z.string().min(1).max(255).optional(),
  'queued-changes': z
    .literal('true')
    .optional()
    .describe('Holds first reminders until they are released'),
});

type ResponseRecord = { id: string } | undefined | void;

interface Write {
  /** The status of a response with a record. A response without one has the status 204. */
  statusCode: number;
  /** Applies the change, and returns the record to respond with. */
  execute: (transaction: LenderTransaction) => Promise<ResponseRecord>;
  /** Reads the current state of that record, for the response to a repeated request. */
  findRecord?: (scope: OwnerScope, id: string) => Promise<ResponseRecord>;
}

function hashRequest({ method, url, body, routeOptions }: FastifyRequest): Buffer {
  // A route without a body schema ignores its body, which may be too deeply nested to serialize.
  const validatedBody = routeOptions.schema?.body ? body : undefined;
  return computeSha256(JSON.stringify([method, url, validatedBody ?? {}]));
}

/** Executes `write` unless a request with the same Idempotency-Key has been accepted before. */
async function executeOnce(
  transaction: LenderTransaction,
  request: FastifyRequest,
  { execute, findRecord }: Write,
): Promise<ResponseRecord> {
  const key = request.headers['idempotency-key']?.toString();
  if (!key) {
    return execute(transaction);
  }

  const requestHash = hashRequest(request);
  const idempotencyRecord = await findIdempotencyRecord(transaction, key);
  if (idempotencyRecord && !idempotencyRecord.requestHash.equals(requestHash)) {
    const message = `Idempotency-Key ${key} was used for a different request`;
    throw new ApiError('idempotency_key_reused', message);
  }
  if (idempotencyRecord) {
    return idempotencyRecord.recordId
      ? findRecord?.(transaction, idempotencyRecord.recordId)
      : undefined;
  }

  const record = await execute({ ...transaction, writeKey: key });
  await insertIdempotencyRecord(transaction, { key, requestHash, recordId: record?.id ?? null });
  return record;
}

/** Handles a signed-in write in one transaction. */
export async function handleWrite(
  context: ServerContext,
  reply: FastifyReply,
  write: Write,
): Promise<void> {
  const { request } = reply;
  const hasQueuedChanges = 'queued-changes' in request.headers;

  const result = await runLenderTransaction(
    { ...context, requester: 'lender' },
    request.scope.ownerId,
    async (transaction) => ({
      record: await executeOnce({ ...transaction, hasQueuedChanges }, request, write),
    }),
  );
  if (!result) {
    throw new ApiError('not_signed_in', 'The account of this session has been deleted');
  }

  await reply.status(result.record ? write.statusCode : 204).send(result.record);
}
