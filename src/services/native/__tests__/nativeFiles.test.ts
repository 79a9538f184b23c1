import { readFile, stat, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { nativeFileService } from '../nativeFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: async () => {},
  readDir: async () => [],
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const cancellation = Object.assign(new Error('cancelled'), { code: errorCodes.OPERATION_CANCELED });
const pickerFailure = Object.assign(new Error('no activity'), { code: 'NULL_PRESENTER' });

beforeEach(() => jest.resetAllMocks());

describe('createTextFile', () => {
  const createBackup = () =>
    nativeFileService.createTextFile('{"a":"ç"}', 'backup.json', 'application/json');

  test('writes UTF-8 text to the file that it returns', async () => {
    const file = await createBackup();
    expect(file).toMatchObject({ name: 'backup.json', mimeType: 'application/json' });
    expect(writeFile).toHaveBeenCalledWith(file.uri.replace('file://', ''), '{"a":"ç"}', 'utf8');
  });

  test('rejects when the write fails', async () => {
    writeFile.mockRejectedValue(new Error('ENOSPC'));
    await expect(createBackup()).rejects.toThrow('ENOSPC');
  });
});

describe('saveFile', () => {
  const file = { uri: 'file:///cache/a%20b.pdf', name: 'a b.pdf', mimeType: 'application/pdf' };

  test('saves a copy under the name of the file', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://saved', error: null }]);
    expect(await nativeFileService.saveFile(file)).toBe('saved');
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: [file.uri],
      fileName: 'a b.pdf',
      mimeType: 'application/pdf',
      copy: true,
    });
  });

  test('reports a cancellation', async () => {
    saveDocuments.mockRejectedValue(cancellation);
    expect(await nativeFileService.saveFile(file)).toBe('cancelled');
  });

  test('rejects when the picker fails', async () => {
    saveDocuments.mockRejectedValue(pickerFailure);
    await expect(nativeFileService.saveFile(file)).rejects.toBe(pickerFailure);
  });

  test('rejects when the result carries a write error', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://saved', error: 'No data was copied' }]);
    await expect(nativeFileService.saveFile(file)).rejects.toThrow('No data was copied');
  });
});

describe('pickTextFile', () => {
  const MAX_BYTE_COUNT = 100;
  const COPY_PATH = '/app cache/1/picked-file';
  const pickTextFile = () => nativeFileService.pickTextFile(MAX_BYTE_COUNT);

  function mockPickedFile({ reportedSize, actualSize = reportedSize }) {
    pick.mockResolvedValue([{ uri: 'content://picked', size: reportedSize }]);
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///app%20cache/1/picked-file' },
    ]);
    stat.mockResolvedValue({ size: actualSize });
    readFile.mockResolvedValue('file text');
  }

  test('reads a file of exactly maxByteCount as UTF-8', async () => {
    mockPickedFile({ reportedSize: MAX_BYTE_COUNT });
    expect(await pickTextFile()).toEqual({ status: 'picked', text: 'file text' });
    expect(readFile).toHaveBeenCalledWith(COPY_PATH, 'utf8');
  });

  test('copies the picked file into the cache', async () => {
    mockPickedFile({ reportedSize: 10 });
    await pickTextFile();
    expect(keepLocalCopy).toHaveBeenCalledWith({
      files: [{ uri: 'content://picked', fileName: 'picked-file' }],
      destination: 'cachesDirectory',
    });
  });

  test('refuses a file over maxByteCount without copying it', async () => {
    mockPickedFile({ reportedSize: MAX_BYTE_COUNT + 1 });
    expect(await pickTextFile()).toEqual({ status: 'tooLarge' });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('refuses an oversized file of unreported size without reading it', async () => {
    mockPickedFile({ reportedSize: null, actualSize: MAX_BYTE_COUNT + 1 });
    expect(await pickTextFile()).toEqual({ status: 'tooLarge' });
    expect(readFile).not.toHaveBeenCalled();
  });

  test('returns empty text for an empty file', async () => {
    mockPickedFile({ reportedSize: 0 });
    expect(await pickTextFile()).toEqual({ status: 'picked', text: '' });
  });

  test('reports a cancellation', async () => {
    pick.mockRejectedValue(cancellation);
    expect(await pickTextFile()).toEqual({ status: 'cancelled' });
  });

  test('rejects when the picker fails', async () => {
    pick.mockRejectedValue(pickerFailure);
    await expect(pickTextFile()).rejects.toBe(pickerFailure);
  });

  test('rejects when the copy fails', async () => {
    mockPickedFile({ reportedSize: 10 });
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'Permission denied' }]);
    await expect(pickTextFile()).rejects.toThrow('Permission denied');
  });

  test('deletes the copy even when the read fails', async () => {
    mockPickedFile({ reportedSize: 10 });
    readFile.mockRejectedValue(new Error('EIO'));
    await expect(pickTextFile()).rejects.toThrow('EIO');
    expect(unlink).toHaveBeenCalledWith(COPY_PATH);
  });
});
