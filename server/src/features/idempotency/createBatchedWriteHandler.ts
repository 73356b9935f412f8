import type { FastifyReply, FastifyRequest } from 'fastify';

import { commitWrites, type RecordIds } from './commitWrites';
import { sendWriteResponse, type WriteResponse } from './handleWrite';
import { createBatchQueue } from '../../batching/createBatchQueue';
import { processBatch } from '../../batching/processBatch';
import type { Database } from '../../database/connection';
import type { ServerContext } from '../../services';
import type { LenderTransaction } from '../accounts/lenderTransaction';

type RequestWithBody<Body> = FastifyRequest & { body: Body };

interface BatchedWrite<Body> extends WriteResponse {
  /** Applies the changes, and returns the ids of their records in the order of `bodies`. */
  execute: (transaction: LenderTransaction, bodies: Body[]) => Promise<string[]>;
}

interface BatchResult {
  recordIds: RecordIds;
  errors: Map<FastifyRequest, unknown>;
}

const MAX_BATCH_SIZE = 50;

/**
 * Like `handleWrite`, but the requests of one lender that would wait for the lender's lock share the
 * next transaction instead. Each is answered as if it had been sent alone.
 */
export function createBatchedWriteHandler<Body>(
  context: ServerContext,
  write: BatchedWrite<Body>,
): (request: RequestWithBody<Body>, reply: FastifyReply) => Promise<void> {
  function executeRequests(
    transaction: LenderTransaction,
    requests: RequestWithBody<Body>[],
  ): Promise<string[]> {
    const bodies = requests.map((request) => request.body);
    return write.execute(transaction, bodies);
  }

  async function commitBatch(
    database: Database,
    ownerId: string,
    batch: RequestWithBody<Body>[],
  ): Promise<BatchResult> {
    const result: BatchResult = { recordIds: new Map(), errors: new Map() };
    await processBatch(
      batch,
      async (requests) => {
        const recordIds = await commitWrites(
          { ...context, database },
          ownerId,
          requests,
          executeRequests,
        );
        recordIds.forEach((recordId, request) => result.recordIds.set(request, recordId));
      },
      (error, request) => result.errors.set(request, error),
    );
    return result;
  }

  // A batch keeps one connection. If that is lost during the commit, no request is applied again.
  const enqueueRequest = createBatchQueue(
    (ownerId, batch: RequestWithBody<Body>[]) =>
      context.database.connection().execute((database) => commitBatch(database, ownerId, batch)),
    MAX_BATCH_SIZE,
  );

  return async (request, reply) => {
    const { recordIds, errors } = await enqueueRequest(request.scope.ownerId, request);
    if (errors.has(request)) {
      throw errors.get(request);
    }
    await sendWriteResponse(reply, recordIds, write);
  };
}
