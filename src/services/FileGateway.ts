import type {ImportFile} from '@ledger/ImportFile';

export interface PickedFile extends ImportFile {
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
