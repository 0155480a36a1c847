import {mapInTimeSlices} from '@ledger/timeSlicing';
import type {FileGateway, PickedFile} from '@services/FileGateway';

function selectFiles(): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = true;
  input.hidden = true;
  document.body.append(input);

  return new Promise(resolve => {
    function resolveSelection() {
      input.remove();
      resolve(Array.from(input.files ?? []));
    }
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    // The data URL of an empty blob can lack the comma.
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBase64: (byteOffset, byteCount) =>
      encodeBase64(file.slice(byteOffset, byteOffset + byteCount)),
    // The browser reads the original file, so there is no copy.
    deleteCopy: async () => {},
  };
}

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createBrowserFileGateway(): FileGateway {
  return {
    async pickFiles() {
      const files = await selectFiles();
      return files.map(createPickedFile);
    },
    async prepareFile({name, mimeType, textParts}) {
      const blobs = await mapInTimeSlices(textParts, text => new Blob([text]));
      const file = new File(blobs, name, {type: mimeType});
      return {
        async save() {
          downloadFile(file);
          return 'saved';
        },
      };
    },
  };
}
