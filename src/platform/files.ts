/** A file on this device. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export interface FileSystem {
  /** Returns the value that `FormData.append` needs to upload `file`. */
  createFormDataPart(file: LocalFile): Promise<Blob>;
  readAsBase64(file: LocalFile): Promise<string>;
}

/** Refers to a file by key, because iOS moves the app's directory on an update. */
export interface StoredFile extends Omit<LocalFile, 'uri'> {
  key: string;
  /** Separates the files of one key. `deleteFile` removes every variant. */
  variant?: string;
}

export interface DownloadRequest {
  uri: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Private copies of files. They survive a restart, unlike the files that a picker returns. */
export interface FileStore {
  importFile(sourceUri: string, file: StoredFile): Promise<void>;
  downloadFile(request: DownloadRequest, file: StoredFile): Promise<void>;
  /** Resolves with null if the store has no such file. */
  findFile(file: StoredFile): Promise<LocalFile | null>;
  listKeys(): Promise<string[]>;
  deleteFile(key: string): Promise<void>;
}

/** The screens of the operating system that pick, show and share files. */
export interface FileUi {
  /** Resolves with no files when the user cancels. */
  pickFiles(options: {
    type: 'allFiles' | 'pdf' | 'audio';
    allowsMultiple: boolean;
  }): Promise<LocalFile[]>;
  /** Deletes the copy that `pickFiles` or `PhotoPicker` has made, and never the user's original. */
  deletePickedCopy(file: LocalFile): void;
  /** Resolves with false if no installed app can show `file`. */
  openFile(file: LocalFile): Promise<boolean>;
  shareFile(file: LocalFile): Promise<void>;
}
