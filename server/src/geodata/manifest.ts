import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { getErrorMessage } from '../errors';
import { MANIFEST_FILE } from './layout';

/** Increment when the layout, the index schema or the word splitting changes. */
const FORMAT_VERSION = 1;

const manifestSchema = z.object({
  formatVersion: z.number(),
  builtAt: z.iso.datetime(),
  /** SHA-256 digests by relative path. */
  checksums: z.record(z.string(), z.string()),
});

type Manifest = z.infer<typeof manifestSchema>;

async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) {
    hash.update(chunk);
  }
  return hash.digest('hex');
}

export async function writeManifest(directory: string): Promise<void> {
  const checksums: Manifest['checksums'] = {};
  for (const entry of await readdir(directory, { recursive: true, withFileTypes: true })) {
    if (entry.isFile()) {
      const filePath = path.join(entry.parentPath, entry.name);
      checksums[path.relative(directory, filePath)] = await hashFile(filePath);
    }
  }
  const manifest = { formatVersion: FORMAT_VERSION, builtAt: new Date().toISOString(), checksums };
  await writeFile(path.join(directory, MANIFEST_FILE), JSON.stringify(manifest, null, 2));
}

/**
 * Checks every file in `directory` against the manifest. Valhalla reports a missing or truncated
 * tile as "no road nearby", so damage that is not caught here would pass for a valid answer.
 */
export async function verifyGeodata(directory: string): Promise<Manifest> {
  try {
    const manifestText = await readFile(path.join(directory, MANIFEST_FILE), 'utf8');
    const manifest = manifestSchema.parse(JSON.parse(manifestText));
    if (manifest.formatVersion !== FORMAT_VERSION) {
      throw new Error(`formatVersion is ${manifest.formatVersion}, expected ${FORMAT_VERSION}`);
    }
    for (const [relativePath, checksum] of Object.entries(manifest.checksums)) {
      if ((await hashFile(path.join(directory, relativePath))) !== checksum) {
        throw new Error(`checksum mismatch in ${relativePath}`);
      }
    }
    return manifest;
  } catch (error) {
    throw new Error(
      `The geodata in ${directory} is missing or damaged: ${getErrorMessage(error)}\n` +
        'Build it with: npm run geodata:build -- SOURCE_DIRECTORY',
    );
  }
}
