import type { FileService, GeneratedFile, PickedTextFile } from '../../src/services/types';
import { withFault } from '../preview/controls';

export function createBlobFile(blob: Blob, name: string): GeneratedFile {
  return { uri: URL.createObjectURL(blob), name, mimeType: blob.type };
}

export function downloadFile({ uri, name }: GeneratedFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

function pickFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function pickTextFile(maxByteCount: number): Promise<PickedTextFile> {
  const file = await pickFile();
  if (!file) {
    return { status: 'cancelled' };
  }
  if (file.size > maxByteCount) {
    return { status: 'tooLarge' };
  }
  return { status: 'picked', text: await file.text() };
}

export const browserFiles: FileService = {
  createTextFile: withFault('files', async (text, name, type) =>
    createBlobFile(new Blob([text], { type }), name),
  ),
  saveFile: withFault('files', async file => {
    downloadFile(file);
    return 'saved' as const;
  }),
  pickTextFile: withFault('files', pickTextFile),
};
