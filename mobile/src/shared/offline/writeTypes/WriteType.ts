import type { RuleContext } from '@dueleaf/domain';
import type { AxiosRequestConfig } from 'axios';

import type { FieldValues } from './fieldValues';
import type { StackParams } from '../../navigation/routeParams';
import type { Account, AccountChanges } from '../account/account';
import type { SubmittedWrite, Write, WriteOfType, WriteSubject } from '../queue/writes';

export interface WriteIds {
  /** The records that the write creates. */
  created?: string[];
  /** The existing records that it changes or deletes. */
  changed?: string[];
  /** Other records that must exist for it to be accepted. */
  required?: string[];
}

type Route = {
  [Name in keyof StackParams]: { name: Name; params: StackParams[Name] };
}[keyof StackParams];

/** How the lender saves the content of a refused write. */
export interface Correction {
  action: 'correct' | 'saveAsNew' | 'attachElsewhere' | 'recordElsewhere';
  /** The editor, which also receives `refusedKey`. Absent if `CorrectionButton` renders the form. */
  route?: Route;
  /** Fills the form in place of the refused write. */
  draft?: Write;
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
  /** Everything that the lender entered, with one item for each record. */
  getContent: (write: WriteOfType<Type>) => FieldValues[];
  /** The fields of the record before an edit, which are stored as `snapshot`. */
  getSnapshot?: (write: WriteOfType<Type>, account: Account) => FieldValues | undefined;
  /** Returns null if no form can take the content, which can then only be copied. */
  getCorrection: (
    write: SubmittedWrite<Type> & { idempotencyKey: string },
    account: Account,
  ) => Correction | null;
  /** The record that `expected` is compared with. Undefined if it is deleted or there is none. */
  getCurrentValues: (write: WriteOfType<Type>, account: Account) => FieldValues | undefined;
  /** The current values of the properties, other than `expected`, that the rule compares. */
  getCurrentPreconditions?: (
    write: WriteOfType<Type>,
    account: Account,
  ) => Partial<WriteOfType<Type>>;
}
