// Hermes has no TextDecoder. These built-ins convert UTF-8 natively, and throw URIError on a
// malformed sequence where the file system library would replace it silently.
declare function atob(base64: string): string;
declare function btoa(bytes: string): string;

/** A string with one character, U+0000 to U+00FF, per byte. */
export type ByteString = string;

export const BYTE_ORDER_MARK = '\uFEFF';

export function decodeBase64(base64: string): ByteString {
  return atob(base64);
}

export function decodeUtf8(bytes: ByteString): string {
  return decodeURIComponent(escape(bytes));
}

export function encodeUtf8Base64(text: string): string {
  return btoa(unescape(encodeURIComponent(text)));
}

export function removeByteOrderMark(text: string): string {
  return text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text;
}
