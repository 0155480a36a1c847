export interface PickedFile {
  readonly name: string;
  readonly byteCount: number;
  /** Returns up to `byteCount` bytes from `byteOffset` as base64. */
  readBase64(byteOffset: number, byteCount: number): Promise<string>;
  /** Deletes the app's temporary copy. It never rejects. */
  deleteCopy(): Promise<void>;
}

export interface OutputFile {
  readonly name: string;
  readonly mimeType: string;
  /** Written in order as UTF-8. Parts keep a large file out of a single string. */
  readonly textParts: readonly string[];
}

export type SaveOutcome = 'saved' | 'cancelled';

export interface PreparedFile {
  /** Opens the system's save or share dialog. On iOS the promise can stay pending. */
  save(): Promise<SaveOutcome>;
}

export interface FileGateway {
  /** Opens the system file picker. Returns an empty array when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /** Writes `file` to temporary storage. */
  prepareFile(file: OutputFile): Promise<PreparedFile>;
}
