import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { findIdempotencyRecord, insertIdempotencyRecord } from './idempotencyRepository';
import type { OwnerScope } from '../../database/connection';
import { ApiError } from '../../http/ApiError';
import { computeSha256 } from '../../security/tokens';
import type { ServerContext } from '../../services';
import { type LenderTransaction, runLenderTransaction } from '../accounts/lenderTransaction';

export const writeHeadersSchema = z.looseObject({
  'idempotency-key': z.string().min(1).max(255).optional(),
});

interface Write {
  statusCode: number;
  /** Applies the change, and returns the id of the record to respond with, if there is one. */
  execute: (transaction: LenderTransaction) => Promise<string | void>;
  findRecord?: (scope: OwnerScope, id: string) => Promise<object | undefined>;
}

/** Returns the record id of `write`, which is skipped if its idempotency key has been used. */
async function executeOnce(
  transaction: LenderTransaction,
  { headers, method, url, body, routeOptions }: FastifyRequest,
  write: Write,
): Promise<string | null> {
  const key = headers['idempotency-key'];
  if (typeof key !== 'string') {
    return (await write.execute(transaction)) ?? null;
  }

  // A route without a body schema ignores its body, which may be too deeply nested to serialize.
  const validatedBody = routeOptions.schema?.body ? body : undefined;
  const requestHash = computeSha256(JSON.stringify([method, url, validatedBody ?? {}]));
  const previous = await findIdempotencyRecord(transaction, key);
  if (previous?.requestHash.equals(requestHash)) {
    return previous.recordId;
  }
  if (previous) {
    const message = `Idempotency-Key ${key} was used for a different request`;
    throw new ApiError('idempotency_key_reused', message);
  }

  const recordId = (await write.execute(transaction)) ?? null;
  await insertIdempotencyRecord(transaction, { key, requestHash, recordId });
  return recordId;
}

/**
 * Handles a signed-in write in one transaction. A write and its replay both respond with the
 * record's current state, or with 204 if the record has since been deleted.
 */
export async function handleWrite(
  context: ServerContext,
  reply: FastifyReply,
  write: Write,
): Promise<void> {
  const { request } = reply;
  const record = await context.database.connection().execute(async (database) => {
    const recordId = await runLenderTransaction(
      { ...context, database },
      request.scope.ownerId,
      (transaction) => executeOnce(transaction, request, write),
    );
    if (recordId === undefined) {
      throw new ApiError('not_signed_in', 'The account of this session has been deleted');
    }
    // Read after the commit, so that the lender's next write does not wait for it.
    return recordId ? write.findRecord?.({ ...request.scope, database }, recordId) : undefined;
  });
  await reply.status(record ? write.statusCode : 204).send(record);
}
