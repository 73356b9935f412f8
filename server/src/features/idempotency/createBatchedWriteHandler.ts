import type { FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';

import { commitWrites, type RecordId } from './commitWrites';
import { createBatchQueue } from './createBatchQueue';
import { sendWriteResponse, type WriteResponse } from './handleWrite';
import { ApiError } from '../../http/ApiError';
import type { ServerContext } from '../../services';
import type { LenderTransaction } from '../accounts/lenderTransaction';

type RequestWithBody<Body> = FastifyRequest & { body: Body };

interface BatchedWrite<Body> extends WriteResponse {
  /** Applies the changes, and returns the ids of their records in the order of `bodies`. */
  execute: (transaction: LenderTransaction, bodies: Body[]) => Promise<string[]>;
}

const MAX_BATCH_SIZE = 50;

/** PostgreSQL's classes of errors for invalid data and for a violated constraint. */
const DATA_ERROR_CODE_PATTERN = /^2[23]/;

/** Unlike a timeout or a lost connection, such an error may be caused by one request of a batch. */
function isRefusal(error: unknown): boolean {
  return (
    (error instanceof ApiError && error.statusCode < 500) ||
    (error instanceof pg.DatabaseError && DATA_ERROR_CODE_PATTERN.test(error.code ?? ''))
  );
}

/**
 * Like `handleWrite`, but the requests of one lender that would wait for the lender's lock share the
 * next transaction instead. If that is refused, each request is tried again alone.
 */
export function createBatchedWriteHandler<Body>(
  context: ServerContext,
  write: BatchedWrite<Body>,
): (request: RequestWithBody<Body>, reply: FastifyReply) => Promise<void> {
  function commitRequests(ownerId: string, requests: RequestWithBody<Body>[]): Promise<RecordId[]> {
    return commitWrites(context, ownerId, requests, (transaction, newRequests) => {
      const bodies = newRequests.map((request) => request.body);
      return write.execute(transaction, bodies);
    });
  }
  const commitInBatch = createBatchQueue(commitRequests, MAX_BATCH_SIZE);

  async function commitRequest(request: RequestWithBody<Body>): Promise<RecordId> {
    const { ownerId } = request.scope;
    try {
      return await commitInBatch(ownerId, request);
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      const [recordId] = await commitRequests(ownerId, [request]);
      return recordId;
    }
  }

  return async (request, reply) => sendWriteResponse(reply, await commitRequest(request), write);
}
