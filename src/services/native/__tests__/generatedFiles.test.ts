import { mkdir, readDir, unlink } from '@dr.pogodin/react-native-fs';
import { createGeneratedFile, MAX_GENERATED_FILE_COUNT } from '../generatedFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
}));

const writeContent = jest.fn();

function createPdfFile(name = 'frete.pdf') {
  return createGeneratedFile(name, 'application/pdf', writeContent);
}

/** Returns directory entries, oldest first. */
function createDirectories(directoryCount) {
  return Array.from({ length: directoryCount }, (_, index) => ({
    path: `/cache/generated-files/${index}`,
    mtime: new Date(index * 1000),
  }));
}

beforeEach(() => {
  jest.resetAllMocks();
  readDir.mockResolvedValue([]);
});

test('writes the file into a new directory in the cache', async () => {
  await createPdfFile();
  const [directory] = mkdir.mock.lastCall;
  expect(directory).toMatch(/^\/cache\/generated-files\/[\w-]+$/);
  expect(writeContent).toHaveBeenCalledWith(`${directory}/frete.pdf`);
});

test('percent-encodes the URI but not the name', async () => {
  expect(await createPdfFile('São Paulo #1 100%.pdf')).toEqual({
    uri: expect.stringMatching(/^file:\/\/\/cache\/.+\/S%C3%A3o%20Paulo%20%231%20100%25\.pdf$/),
    name: 'São Paulo #1 100%.pdf',
    mimeType: 'application/pdf',
  });
});

test('gives two files of the same name different URIs', async () => {
  const [first, second] = await Promise.all([createPdfFile(), createPdfFile()]);
  expect(first.uri).not.toBe(second.uri);
});

test('deletes the oldest files to stay within the limit', async () => {
  readDir.mockResolvedValue(createDirectories(MAX_GENERATED_FILE_COUNT + 1));
  await createPdfFile();
  expect(unlink.mock.calls).toEqual([['/cache/generated-files/1'], ['/cache/generated-files/0']]);
});

test('creates the file when an old one cannot be deleted', async () => {
  readDir.mockResolvedValue(createDirectories(MAX_GENERATED_FILE_COUNT));
  unlink.mockRejectedValue(new Error('ENOENT'));
  await expect(createPdfFile()).resolves.toMatchObject({ name: 'frete.pdf' });
});
