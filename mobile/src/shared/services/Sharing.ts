import type { LocalFile } from './files';

export interface Sharing {
  copyText(text: string): Promise<void>;
  /** Resolves with false if the share sheet was dismissed, which only iOS reports. */
  shareText(text: string): Promise<boolean>;
  shareFile(file: Omit<LocalFile, 'sizeBytes'>): Promise<void>;
  /** Shows `file` in a viewer. Rejects if no app on the phone can. */
  openFile(file: Omit<LocalFile, 'sizeBytes'>): Promise<void>;
}
