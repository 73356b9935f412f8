import type { RuleContext } from '@dueleaf/domain';
import type { AxiosRequestConfig } from 'axios';

import type { Account, AccountChanges } from '../account/account';
import type { SubmittedWrite, Write, WriteOfType, WriteSubject } from '../queue/writes';

interface WriteIds {
  /** The records that the write creates. */
  created?: string[];
  /** The existing records that it changes or deletes. */
  changed?: string[];
  /** Other records that must exist for it to be accepted. */
  required?: string[];
}

/** Everything that differs between the types of write. */
export interface WriteType<Type extends Write['type']> {
  /** A refused `edit` blocks later changes to its record. A refused `action` does not. */
  kind: 'create' | 'edit' | 'action' | 'delete';
  getIds: (write: WriteOfType<Type>) => WriteIds;
  getRequest: (write: SubmittedWrite<Type>) => AxiosRequestConfig & { url: string };
  /** Calls the rule that the server calls for the request. */
  applyRule: (
    write: SubmittedWrite<Type>,
    account: Account,
    context: RuleContext,
  ) => AccountChanges;
  /** Summarizes the write for the list of unsent changes. */
  getSubject: (write: WriteOfType<Type>, account: Account) => WriteSubject;
}
