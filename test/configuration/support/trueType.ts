// Offsets follow the OpenType specification's table directory, `name` table and `OS/2` table.
const WINDOWS_PLATFORM_ID = 3;
const FAMILY_NAME_ID = 1;
const TYPOGRAPHIC_FAMILY_NAME_ID = 16;

function findTable(font: Buffer, tag: string): Buffer {
  const tableCount = font.readUInt16BE(4);
  for (let index = 0; index < tableCount; index++) {
    const record = font.subarray(12 + index * 16);
    if (record.toString('latin1', 0, 4) === tag) {
      return font.subarray(record.readUInt32BE(8));
    }
  }
  throw new Error(`Font table not found: ${tag}`);
}

function findName(font: Buffer, nameId: number): string | undefined {
  const table = findTable(font, 'name');
  const recordCount = table.readUInt16BE(2);
  const strings = table.subarray(table.readUInt16BE(4));
  for (let index = 0; index < recordCount; index++) {
    const record = table.subarray(6 + index * 12);
    if (record.readUInt16BE(0) === WINDOWS_PLATFORM_ID && record.readUInt16BE(6) === nameId) {
      const length = record.readUInt16BE(8);
      const offset = record.readUInt16BE(10);
      return Buffer.from(strings.subarray(offset, offset + length))
        .swap16()
        .toString('utf16le');
    }
  }
  return undefined;
}

export function parseFontFace(font: Buffer) {
  return {
    family: findName(font, TYPOGRAPHIC_FAMILY_NAME_ID) ?? findName(font, FAMILY_NAME_ID),
    weight: findTable(font, 'OS/2').readUInt16BE(4),
  };
}
