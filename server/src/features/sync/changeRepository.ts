import type { OwnerScope } from '../../database/connection';
import type { Tables } from '../../database/tables';

export type RecordChange = Omit<Tables['recordChanges'], 'ownerId'>;

/** The records of one statement share a revision, so a position includes the record id. */
export type ChangePosition = Pick<RecordChange, 'revision' | 'recordId'>;

export function listChangesAfter(
  { database, ownerId }: OwnerScope,
  { revision, recordId }: ChangePosition,
  limit: number,
): Promise<RecordChange[]> {
  return database
    .selectFrom('recordChanges')
    .select(['recordType', 'recordId', 'revision'])
    .where('ownerId', '=', ownerId)
    .where((builder) =>
      builder(builder.refTuple('revision', 'recordId'), '>', builder.tuple(revision, recordId)),
    )
    .orderBy('revision')
    .orderBy('recordId')
    .limit(limit)
    .execute();
}
