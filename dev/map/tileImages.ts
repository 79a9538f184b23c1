import { TILE_DIRECTORY } from '../../src/services/map/tileSet';

const loadedImages = new Map<string, HTMLImageElement>();
const loadPromises = new Map<string, Promise<void>>();

export function getTileImage(path: string): HTMLImageElement | undefined {
  return loadedImages.get(path);
}

/** Resolves when the request has ended. A tile with nothing to draw has no file and no image. */
export function loadTileImage(path: string): Promise<void> {
  const promise =
    loadPromises.get(path) ??
    new Promise<void>(resolve => {
      const image = new Image();
      image.onload = () => {
        loadedImages.set(path, image);
        resolve();
      };
      image.onerror = () => resolve();
      image.src = `/${TILE_DIRECTORY}/${path}`;
    });
  loadPromises.set(path, promise);
  return promise;
}
