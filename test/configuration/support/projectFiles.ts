import {readFileSync} from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';

const REPEATED_TAGS = ['font', 'locale', 'uses-permission', 'uses-permission-sdk-23'];

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: tagName => REPEATED_TAGS.includes(tagName),
});

export function resolveProjectPath(relativePath: string): string {
  return path.resolve(__dirname, '../../..', relativePath);
}

export function readBytes(relativePath: string): Buffer {
  return readFileSync(resolveProjectPath(relativePath));
}

export function readText(relativePath: string): string {
  return readBytes(relativePath).toString();
}

export function readXml(relativePath: string) {
  return xmlParser.parse(readText(relativePath));
}

/** Returns the text inside the braces that follow `header`. */
export function extractBlock(source: string, header: string): string {
  const opening = `${header} {`;
  if (!source.includes(opening)) {
    throw new Error(`Block not found: ${header}`);
  }
  const startIndex = source.indexOf(opening) + opening.length;
  let depth = 1;
  for (let index = startIndex; index < source.length; index++) {
    if (source[index] === '{') {
      depth++;
    } else if (source[index] === '}') {
      depth--;
    }
    if (depth === 0) {
      return source.slice(startIndex, index);
    }
  }
  throw new Error(`Block not closed: ${header}`);
}
