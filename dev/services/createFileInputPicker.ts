import type { BlobFileSystem } from 'dev/services/createCacheFileSystem';
import type { DocumentPicker } from 'src/services/system';

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export function createFileInputPicker(fileSystem: BlobFileSystem): DocumentPicker {
  return {
    async pickFile() {
      const file = await chooseFile();
      if (!file) {
        return null;
      }
      const path = `${fileSystem.temporaryDirectory}/${crypto.randomUUID()}`;
      await fileSystem.writeBlob(path, file);
      return { path, byteCount: file.size };
    },
  };
}
