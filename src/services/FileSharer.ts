export interface SharedJsonFile {
  appendText(text: string): Promise<void>;
  /** Opens the system share sheet. Resolves to false when it is dismissed. */
  share(): Promise<boolean>;
}

export interface FileSharer {
  createJsonFile(fileName: string): Promise<SharedJsonFile>;
  /** Deletes every file that createJsonFile made. */
  deleteFiles(): Promise<void>;
}
