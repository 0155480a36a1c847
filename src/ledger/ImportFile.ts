import {decodeBase64, type ByteString} from './utf8';

const PREFIX_BYTE_COUNT = 1024;

export interface ImportFile {
  readonly name: string;
  readonly byteCount: number;
  /** Returns up to `byteCount` bytes from `byteOffset` as base64. */
  readBase64(byteOffset: number, byteCount: number): Promise<string>;
}

export async function readPrefix(file: ImportFile): Promise<ByteString> {
  return file.byteCount === 0 ? '' : decodeBase64(await file.readBase64(0, PREFIX_BYTE_COUNT));
}
