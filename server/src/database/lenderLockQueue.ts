import { createKeyedQueue } from '../security/keyedQueue';

/** Who caused a transaction. A `link:` value ends with the token of a debtor's link. */
export type Requester = 'lender' | 'passwordReset' | 'smsGateway' | 'anonymous' | `link:${string}`;

export type LenderLockQueue = <Result>(
  ownerId: string,
  requester: Requester,
  runTransaction: () => Promise<Result>,
) => Promise<Result>;

/**
 * Runs one transaction per `ownerId` at a time, so that the others wait without a pool connection.
 * Each `requester` has its own limit of waiting transactions, and requesters alternate.
 */
export function createLenderLockQueue(): LenderLockQueue {
  const enqueueByRequester = createKeyedQueue({ concurrency: 1 });
  const enqueueByOwner = createKeyedQueue({ concurrency: 1, maxTaskCount: Infinity });

  return (ownerId, requester, runTransaction) =>
    enqueueByRequester(`${ownerId}:${requester}`, () => enqueueByOwner(ownerId, runTransaction));
}
