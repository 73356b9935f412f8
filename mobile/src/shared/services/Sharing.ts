import type { LocalFile } from './files';

export interface Sharing {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  shareFile(file: Omit<LocalFile, 'sizeBytes'>): Promise<void>;
  /** Shows `file` in a viewer. Rejects if no app on the phone can. */
  openFile(file: Omit<LocalFile, 'sizeBytes'>): Promise<void>;
}
