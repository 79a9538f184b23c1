/** Usage: npm run tiles:render -- SOURCE_DIRECTORY */
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MAP_COLORS } from '../../src/services/map/mapStyle';
import {
  getTilePath,
  listCoveredTiles,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  TILE_DIRECTORY,
  TILE_TEMPLATES,
} from '../../src/services/map/tileSet';
import { drawDarkLabelTile, drawFeatureTile } from './drawTile';
import { listLabelCandidates } from './labelCandidates';
import { loadMapData } from './mapData';
import { DARK_LABEL_PALETTE, FEATURE_PALETTE } from './palette';
import { placeLabels } from './placeLabels';
import { SOURCE_FILES } from './sourceFiles';
import { encodeSolidTile, encodeTile } from './tileCanvas';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/bundled', TILE_DIRECTORY);
const MAX_TOTAL_BYTE_COUNT = 25_000_000;

/** Returns each PNG by its path under the output directory. */
async function renderTiles(sourceDirectory: string): Promise<Map<string, Buffer>> {
  const { layers, labelSources } = await loadMapData(sourceDirectory);
  const files = new Map([
    [TILE_TEMPLATES.land.light, await encodeSolidTile(MAP_COLORS.light.land)],
    [TILE_TEMPLATES.land.dark, await encodeSolidTile(MAP_COLORS.dark.land)],
  ]);
  for (let z = MIN_TILE_ZOOM; z <= MAX_TILE_ZOOM; z++) {
    const labels = placeLabels(listLabelCandidates(labelSources, z));
    for (const address of listCoveredTiles(z)) {
      const [featurePng, darkLabelPng] = await Promise.all([
        encodeTile(drawFeatureTile(layers, labels, address), FEATURE_PALETTE),
        encodeTile(drawDarkLabelTile(labels, address), DARK_LABEL_PALETTE),
      ]);
      if (featurePng) {
        files.set(getTilePath(TILE_TEMPLATES.features, address), featurePng);
      }
      if (darkLabelPng) {
        files.set(getTilePath(TILE_TEMPLATES.darkSchemeLabels, address), darkLabelPng);
      }
    }
    console.log(`Zoom ${z}: ${labels.all().length} labels`);
  }
  return files;
}

async function replaceTiles(files: Map<string, Buffer>) {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  for (const [filePath, png] of files) {
    const outputPath = path.join(OUTPUT_DIRECTORY, filePath);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, png);
  }
}

async function runCommand(sourceDirectory: string | undefined) {
  if (!sourceDirectory) {
    throw new Error('Usage: npm run tiles:render -- SOURCE_DIRECTORY');
  }
  const missingFiles = Object.values(SOURCE_FILES).filter(
    file => !existsSync(path.join(sourceDirectory, file)),
  );
  if (missingFiles.length > 0) {
    throw new Error(`SOURCE_DIRECTORY ${sourceDirectory} lacks ${missingFiles.join(', ')}.`);
  }

  const files = await renderTiles(sourceDirectory);
  const byteCount = [...files.values()].reduce((sum, png) => sum + png.length, 0);
  if (byteCount > MAX_TOTAL_BYTE_COUNT) {
    throw new Error(
      `The tiles take ${byteCount} bytes, over the limit of ${MAX_TOTAL_BYTE_COUNT}. Nothing was written.`,
    );
  }
  await replaceTiles(files);
  console.log(`Wrote ${files.size} files, ${byteCount} bytes, to ${OUTPUT_DIRECTORY}`);
}

runCommand(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
