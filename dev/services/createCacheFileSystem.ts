import type { FileSystem } from 'src/services/fileSystem';

export const FILE_CACHE_NAME = 'files';
/** Less than the video on files.example, which therefore fails with "Not enough space". */
const FREE_BYTE_COUNT = 2e9;

export interface BlobFileSystem extends FileSystem {
  readBlob(path: string): Promise<Blob>;
  writeBlob(path: string, blob: Blob): Promise<void>;
}

const getCacheKey = (path: string) => `/file?${new URLSearchParams({ path })}`;
const getPath = (request: Request) => new URL(request.url).searchParams.get('path') ?? '';
const openCache = () => caches.open(FILE_CACHE_NAME);

/** Keeps files in the browser's Cache Storage, so that they survive a reload. */
export function createCacheFileSystem(): BlobFileSystem {
  const findFile = async (path: string) => (await openCache()).match(getCacheKey(path));

  const fileSystem: BlobFileSystem = {
    documentsDirectory: '/Documents',
    temporaryDirectory: '/tmp',
    async readBlob(path) {
      const response = await findFile(path);
      if (!response) {
        throw new Error(`path=${path}: no such file`);
      }
      return response.blob();
    },
    writeBlob: async (path, blob) => (await openCache()).put(getCacheKey(path), new Response(blob)),
    listFileNames: async directory =>
      (await (await openCache()).keys())
        .map(getPath)
        .filter(path => path.startsWith(`${directory}/`))
        .map(path => path.slice(directory.length + 1)),
    hasFile: async path => (await findFile(path)) !== undefined,
    async moveFile(sourcePath, destinationPath) {
      if (await fileSystem.hasFile(destinationPath)) {
        throw new Error(`destinationPath=${destinationPath}: file exists`);
      }
      await fileSystem.writeBlob(destinationPath, await fileSystem.readBlob(sourcePath));
      await fileSystem.deleteFile(sourcePath);
    },
    deleteFile: async path => void (await (await openCache()).delete(getCacheKey(path))),
    async readTextFile(path) {
      const blob = await fileSystem.readBlob(path);
      return new TextDecoder('utf-8', { fatal: true }).decode(await blob.arrayBuffer());
    },
    writeTextFile: (path, text) => fileSystem.writeBlob(path, new Blob([text])),
    getFreeByteCount: async () => FREE_BYTE_COUNT,
  };
  return fileSystem;
}
