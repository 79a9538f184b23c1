import { Platform, type View } from 'react-native';
import type MapView from 'react-native-maps';
import { captureRef } from 'react-native-view-shot';

const FIRST_CAPTURE_DELAY_MS = 800;
const CAPTURE_INTERVAL_MS = 300;
const MAX_CAPTURE_COUNT = 5;

/** Returns the mounted views, or throws when the map is gone. */
type GetViews = () => { map: MapView; content: View };

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

async function captureFrame({ map, content }: ReturnType<GetViews>): Promise<string> {
  // On iOS, takeSnapshot draws Apple's map instead of the bundled tiles.
  if (Platform.OS === 'ios') {
    return captureRef(content, { format: 'png', result: 'data-uri' });
  }
  return `data:image/png;base64,${await map.takeSnapshot({ format: 'png', result: 'base64' })}`;
}

/**
 * Returns a PNG data URI at the screen's density. react-native-maps has no event for drawn tile
 * overlays, so this captures the map until two images in a row are equal.
 */
export async function captureMap(getViews: GetViews): Promise<string> {
  await waitForDelay(FIRST_CAPTURE_DELAY_MS);
  let image = await captureFrame(getViews());
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    await waitForDelay(CAPTURE_INTERVAL_MS);
    const previousImage = image;
    image = await captureFrame(getViews());
    if (image === previousImage) {
      break;
    }
  }
  return image;
}
