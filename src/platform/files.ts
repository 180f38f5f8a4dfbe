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
}
