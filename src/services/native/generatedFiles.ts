import { CachesDirectoryPath, mkdir, readDir, unlink } from '@dr.pogodin/react-native-fs';
import uuid from 'react-native-uuid';
import type { GeneratedFile } from '../types';
import { convertPathToUri } from './fileUri';

/** On Android, react-native-share's file provider serves only the cache directory. */
const ROOT_DIRECTORY = `${CachesDirectoryPath}/generated-files`;

/** Recent files are kept because a share target can read one after the share sheet has closed. */
export const MAX_GENERATED_FILE_COUNT = 10;

/** Leaves room for one more file. A failed deletion is retried on the next call. */
async function deleteOldFiles(): Promise<void> {
  const directories = await readDir(ROOT_DIRECTORY);
  const oldDirectories = directories
    .sort((first, second) => Number(second.mtime) - Number(first.mtime))
    .slice(MAX_GENERATED_FILE_COUNT - 1);
  await Promise.allSettled(oldDirectories.map(directory => unlink(directory.path)));
}

/**
 * Calls `writeContent` with a new path that ends in `name`. Each file has its own directory, so it
 * never replaces an earlier file of the same name.
 */
export async function createGeneratedFile(
  name: string,
  mimeType: string,
  writeContent: (path: string) => Promise<void>,
): Promise<GeneratedFile> {
  await mkdir(ROOT_DIRECTORY);
  await deleteOldFiles();
  const directory = `${ROOT_DIRECTORY}/${uuid.v4()}`;
  await mkdir(directory);
  const path = `${directory}/${name}`;
  await writeContent(path);
  return { uri: convertPathToUri(path), name, mimeType };
}
