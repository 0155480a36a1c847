import {createHash} from 'node:crypto';
import {posix} from 'node:path';
import {Platform} from 'react-native';

// The space differs between a path and a URI, so a missing conversion fails the tests.
export const CACHE_DIRECTORY = '/app data/cache';

/** Keyed by path or content URI. A directory has no `contents`. */
const nodes = new Map<string, {contents?: Buffer; mtime: number}>();

function getNode(path: string) {
  const node = nodes.get(path);
  if (!node) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  return node;
}

function getLocalContents(path: string): Buffer {
  if (path.startsWith('content://')) {
    throw new Error('File does not exist');
  }
  return getNode(path).contents;
}

function listDescendants(directory: string): string[] {
  return [...nodes.keys()].filter(path => path.startsWith(`${directory}/`));
}

export function createDirectory(path: string) {
  if (path !== '/' && !nodes.has(path)) {
    createDirectory(posix.dirname(path));
    nodes.set(path, {mtime: Date.now() / 1000});
  }
}

export function writeContents(path: string, contents: string | Buffer) {
  nodes.set(path, {contents: Buffer.from(contents), mtime: Date.now() / 1000});
}

export function readText(path: string): string {
  return getNode(path).contents.toString();
}

export function listCachePaths(): string[] {
  return listDescendants(CACHE_DIRECTORY);
}

export function listCacheFileNames(): string[] {
  return listCachePaths()
    .filter(path => getNode(path).contents)
    .map(path => posix.basename(path));
}

export function resetFileSystem() {
  nodes.clear();
  createDirectory(CACHE_DIRECTORY);
}

export const fileSystemModule = {
  getConstants: () => ({CachesDirectoryPath: CACHE_DIRECTORY}),
  exists: async path => nodes.has(path),
  mkdir: async path => createDirectory(path),
  stat: jest.fn(async path => ({size: getLocalContents(path).length})),
  hash: async (path, algorithm) =>
    createHash(algorithm).update(getLocalContents(path)).digest('hex'),
  copyFile: jest.fn(async (source, target) => writeContents(target, getNode(source).contents)),
  async writeFile(path, base64) {
    getNode(posix.dirname(path));
    writeContents(path, Buffer.from(base64, 'base64'));
  },
  appendFile: jest.fn(async (path, base64) =>
    writeContents(path, Buffer.concat([getLocalContents(path), Buffer.from(base64, 'base64')])),
  ),
  async read(path, length, position) {
    const remainder = getNode(path).contents.subarray(position);
    if (Platform.OS === 'android' && length > 0 && remainder.length === 0) {
      throw new Error('Invalid byte count: -1');
    }
    const readsToEnd = Platform.OS === 'ios' && length <= 0;
    return (readsToEnd ? remainder : remainder.subarray(0, length)).toString('base64');
  },
  async readDir(directory) {
    getNode(directory);
    return listDescendants(directory)
      .filter(path => posix.dirname(path) === directory)
      .map(path => ({path, name: posix.basename(path), mtime: getNode(path).mtime}));
  },
  unlink: jest.fn(async path => {
    getNode(path);
    [path, ...listDescendants(path)].forEach(deletedPath => nodes.delete(deletedPath));
  }),
};

resetFileSystem();
