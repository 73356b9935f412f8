import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import { commitWrites, type RecordId } from './commitWrites';
import type { OwnerScope } from '../../database/connection';
import type { ServerContext } from '../../services';
import type { LenderTransaction } from '../accounts/lenderTransaction';

export const writeHeadersSchema = z.looseObject({
  'idempotency-key': z.string().min(1).max(255).optional(),
});

export interface WriteResponse {
  statusCode: number;
  findRecord?: (scope: OwnerScope, id: string) => Promise<object | undefined>;
}

interface Write extends WriteResponse {
  /** Applies the change, and returns the id of the record to respond with, if there is one. */
  execute: (transaction: LenderTransaction) => Promise<string | void>;
}

/**
 * A write and its replay both respond with the record's current state, or with 204 if the record has
 * since been deleted. It is read after the commit, so that the lender's next write need not wait.
 */
export async function sendWriteResponse(
  reply: FastifyReply,
  recordId: RecordId,
  { statusCode, findRecord }: WriteResponse,
): Promise<void> {
  const record = recordId ? await findRecord?.(reply.request.scope, recordId) : undefined;
  await reply.status(record ? statusCode : 204).send(record);
}

/** Handles a signed-in write in one transaction. */
export async function handleWrite(
  context: ServerContext,
  reply: FastifyReply,
  write: Write,
): Promise<void> {
  const { request } = reply;
  const [recordId] = await commitWrites(
    context,
    request.scope.ownerId,
    [request],
    async (transaction) => [(await write.execute(transaction)) ?? null],
  );
  await sendWriteResponse(reply, recordId, write);
}
