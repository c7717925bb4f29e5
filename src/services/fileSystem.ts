/** Every path is absolute. Directory paths have no trailing slash. */
export interface FileSystem {
  documentsDirectory: string;
  temporaryDirectory: string;
  listFileNames(directory: string): Promise<string[]>;
  hasFile(path: string): Promise<boolean>;
  /** Rejects when `destinationPath` exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Resolves when the file is already absent. */
  deleteFile(path: string): Promise<void>;
  /** Rejects when the file is not UTF-8. */
  readTextFile(path: string): Promise<string>;
  writeTextFile(path: string, text: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
}
