import { fitCamera, getViewPoint, MAX_ZOOM } from '../../../src/services/map/camera';
import { applyGesture } from '../applyGesture';

const SIZE = { width: 390, height: 260 };
const GOIANIA = { lat: -16.68, lon: -49.25 };
const CAMERA = fitCamera([{ lat: -15.8, lon: -47.9 }], SIZE);
const START = getViewPoint(GOIANIA, CAMERA, SIZE);

test('a drag moves the map with the pointer', () => {
  const camera = applyGesture(CAMERA, { from: START, to: { x: 100, y: 50 }, zoomDelta: 0 }, SIZE);

  expect(getViewPoint(GOIANIA, camera, SIZE)).toEqual({
    x: expect.closeTo(100),
    y: expect.closeTo(50),
  });
});

test('a zoom keeps the place under the pointer, also when it reaches the limit', () => {
  const camera = applyGesture(CAMERA, { from: START, to: START, zoomDelta: 10 }, SIZE);

  expect(camera.zoom).toBe(MAX_ZOOM);
  expect(getViewPoint(GOIANIA, camera, SIZE)).toEqual({
    x: expect.closeTo(START.x),
    y: expect.closeTo(START.y),
  });
});
