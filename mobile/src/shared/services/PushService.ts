import type { Session } from '@dueleaf/domain';

import type { Subscribe } from './createEmitter';
import type { Permission } from './Permission';

export interface PushMessage {
  id: string;
  debtId: string;
  title: string;
  body: string;
  /** True if `title` and `body` were replaced by a text without names and amounts. */
  isRedacted?: boolean;
}

export interface PushService {
  permission: Permission;
  /** Registers this device for the messages of `session.user`. */
  register(session: Session): Promise<void>;
  /** Ends the registration and removes the notifications that are still shown. */
  unregister(): Promise<void>;
  /** Shows the registered account's new messages. Rejects if the request fails. */
  fetchMessages(session: Session): Promise<void>;
  /** Removes the scheduled and shown notifications that can contain names and amounts. */
  dismissUnredactedMessages(): Promise<void>;
  /** Emits each message once, even if `permission` is not granted. */
  onReceive: Subscribe<PushMessage>;
  /** Reports the debt id of each tapped notification, including one that started the app. */
  onOpen: Subscribe<string>;
}
