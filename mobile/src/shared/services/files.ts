import type { ComponentType, Ref } from 'react';

import type { Permission } from './Permission';

export interface LocalFile {
  uri: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

/**
 * Each method resolves with null on cancellation. A photo is a downscaled JPEG with its EXIF
 * orientation applied.
 */
export interface FilePicker {
  /** Rejects unless the permission of `Camera` is granted. */
  takePhoto(): Promise<LocalFile | null>;
  pickPhoto(): Promise<LocalFile | null>;
  pickPdf(): Promise<LocalFile | null>;
  /** Offers every file, because providers report CSV under many types. The server checks it. */
  pickSpreadsheet(): Promise<LocalFile | null>;
}

export interface ViewfinderHandle {
  /** Resolves with a downscaled JPEG with its EXIF orientation applied. */
  capturePhoto(): Promise<LocalFile>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  permission: Permission;
  /** Fills its parent with the back camera's preview. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface DownloadRequest {
  url: string;
  token: string;
  fileName: string;
  /** A file that was already downloaded under this key is not downloaded again. */
  cacheKey: string;
}

export interface FileStore {
  /** Copies `file` to storage that survives a restart and an app update, under the UUID `key`. */
  saveCopy(key: string, file: LocalFile): Promise<void>;
  /** Resolves with null if no copy exists. */
  getCopyUri(key: string): Promise<string | null>;
  listCopyKeys(): Promise<string[]>;
  deleteCopy(key: string): Promise<void>;
  /** Writes `text` to a temporary UTF-8 file, which is deleted like a picked file. */
  createTextFile(text: string): Promise<LocalFile>;
  /** Returns the value that `FormData.append` needs to upload `file`. */
  createFormPart(file: LocalFile): Promise<Blob>;
  /** Resolves with a local URI. Rejects and deletes the partial file unless the status is 2xx. */
  downloadFile(request: DownloadRequest): Promise<string>;
  /** Deletes the downloads, and the app's own copies of picked files. */
  deleteTemporaryFiles(): Promise<void>;
  /** Deletes the temporary copy that a picker returned, never the user's original. */
  deletePickedFile(file: LocalFile): Promise<void>;
}
