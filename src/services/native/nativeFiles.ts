import { readFile, stat, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import type { FileService, PickedTextFile } from '../types';
import { convertUriToPath } from './fileUri';
import { createGeneratedFile } from './generatedFiles';

/** Resolves with null when the user cancels, which the library reports as a rejection. */
async function catchCancellation<Value>(pickerResult: Promise<Value>): Promise<Value | null> {
  try {
    return await pickerResult;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Reads a local copy, because an Android content provider does not have to report a size. */
async function readPickedFile(uri: string, maxByteCount: number): Promise<PickedTextFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked-file' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Could not copy ${uri}: ${copy.copyError}`);
  }
  const path = convertUriToPath(copy.localUri);
  try {
    const { size } = await stat(path);
    if (size > maxByteCount) {
      return { status: 'tooLarge' };
    }
    return { status: 'picked', text: await readFile(path, 'utf8') };
  } finally {
    await unlink(path);
  }
}

export const nativeFileService: FileService = {
  createTextFile: (text, fileName, mimeType) =>
    createGeneratedFile(fileName, mimeType, path => writeFile(path, text, 'utf8')),

  async saveFile(file) {
    const documents = await catchCancellation(
      saveDocuments({
        sourceUris: [file.uri],
        fileName: file.name,
        mimeType: file.mimeType,
        // Without this option iOS moves the file, and it cannot be shared or saved again.
        copy: true,
      }),
    );
    if (!documents) {
      return 'cancelled';
    }
    // Android reports some write failures in the result instead of rejecting.
    if (documents[0].error) {
      throw new Error(`Could not save ${file.name}: ${documents[0].error}`);
    }
    return 'saved';
  },

  async pickTextFile(maxByteCount) {
    // No type filter: a file that went through a messenger or a cloud drive can lose its MIME type.
    const documents = await catchCancellation(pick({ mode: 'import' }));
    if (!documents) {
      return { status: 'cancelled' };
    }
    const { uri, size } = documents[0];
    if (size !== null && size > maxByteCount) {
      return { status: 'tooLarge' };
    }
    // keepLocalCopy fails on an empty file on Android.
    if (size === 0) {
      return { status: 'picked', text: '' };
    }
    return readPickedFile(uri, maxByteCount);
  },
};
