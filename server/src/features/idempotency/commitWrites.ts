import type { FastifyRequest } from 'fastify';

import {
  type IdempotencyRecord,
  insertIdempotencyRecords,
  listIdempotencyRecords,
} from './idempotencyRepository';
import { ApiError } from '../../http/ApiError';
import { computeSha256 } from '../../security/tokens';
import type { ServerContext } from '../../services';
import { type LenderTransaction, runLenderTransaction } from '../accounts/lenderTransaction';

/** The id of the record with which a request is answered, if there is one. */
export type RecordId = string | null | undefined;

/** Applies the changes, and returns their record ids in the order of `requests`. */
type ExecuteWrites<Request> = (
  transaction: LenderTransaction,
  requests: Request[],
) => Promise<RecordId[]>;

function getIdempotencyKey({ headers }: FastifyRequest): string | undefined {
  return headers['idempotency-key']?.toString();
}

function hashRequest({ method, url, body, routeOptions }: FastifyRequest): Buffer {
  // A route without a body schema ignores its body, which may be too deeply nested to serialize.
  const validatedBody = routeOptions.schema?.body ? body : undefined;
  return computeSha256(JSON.stringify([method, url, validatedBody ?? {}]));
}

/** Returns the record ids of those `requests` that have been applied before. */
async function findReplays(
  transaction: LenderTransaction,
  requests: FastifyRequest[],
): Promise<Map<FastifyRequest, RecordId>> {
  const keys = requests.map(getIdempotencyKey).filter((key) => key !== undefined);
  const records = keys.length > 0 ? await listIdempotencyRecords(transaction, keys) : [];

  const recordIds = new Map<FastifyRequest, RecordId>();
  for (const request of requests) {
    const previous = records.find(({ key }) => key === getIdempotencyKey(request));
    if (previous?.requestHash.equals(hashRequest(request))) {
      recordIds.set(request, previous.recordId);
    } else if (previous) {
      const message = `Idempotency-Key ${previous.key} was used for a different request`;
      throw new ApiError('idempotency_key_reused', message);
    }
  }
  return recordIds;
}

/** Fails if two of `requests` have the same new idempotency key. */
async function executeOnce<Request extends FastifyRequest>(
  transaction: LenderTransaction,
  requests: Request[],
  execute: ExecuteWrites<Request>,
): Promise<RecordId[]> {
  const recordIds = await findReplays(transaction, requests);
  const newRequests = requests.filter((request) => !recordIds.has(request));
  const newRecordIds = newRequests.length > 0 ? await execute(transaction, newRequests) : [];

  const records: IdempotencyRecord[] = [];
  for (const [index, request] of newRequests.entries()) {
    const recordId = newRecordIds[index] ?? null;
    const key = getIdempotencyKey(request);
    recordIds.set(request, recordId);
    if (key) {
      records.push({ key, requestHash: hashRequest(request), recordId });
    }
  }
  await insertIdempotencyRecords(transaction, records);
  return requests.map((request) => recordIds.get(request));
}

/** Applies one lender's `requests` in one transaction, except those whose key has been used. */
export async function commitWrites<Request extends FastifyRequest>(
  context: ServerContext,
  ownerId: string,
  requests: Request[],
  execute: ExecuteWrites<Request>,
): Promise<RecordId[]> {
  const recordIds = await runLenderTransaction(context, ownerId, (transaction) =>
    executeOnce(transaction, requests, execute),
  );
  if (!recordIds) {
    throw new ApiError('not_signed_in', 'The account of this session has been deleted');
  }
  return recordIds;
}
