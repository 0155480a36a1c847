export interface ImportFile {
  readonly name: string;
  readonly byteCount: number;
  /** Returns up to `byteCount` bytes from `byteOffset` as base64. */
  readBase64(byteOffset: number, byteCount: number): Promise<string>;
}
