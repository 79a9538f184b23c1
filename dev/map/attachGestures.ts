import type { Point } from '../../src/services/map/projection';

/** One step of a gesture. Points are in dp from the element's top left corner. */
export interface MapGesture {
  from: Point;
  to: Point;
  zoomDelta: number;
}

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 240;

/** Reports drags, pinches, wheel turns and double clicks on `element`. Returns a detach function. */
export function attachGestures(element: HTMLElement, onGesture: (gesture: MapGesture) => void) {
  const pointers = new Map<number, Point>();
  const controller = new AbortController();
  const options = { signal: controller.signal, passive: false };

  const getPoint = (event: MouseEvent): Point => ({ x: event.offsetX, y: event.offsetY });

  function zoomAtPointer(event: MouseEvent, zoomDelta: number) {
    event.preventDefault();
    onGesture({ from: getPoint(event), to: getPoint(event), zoomDelta });
  }

  function addPointer(event: PointerEvent) {
    element.setPointerCapture(event.pointerId);
    pointers.set(event.pointerId, getPoint(event));
  }

  function movePointer(event: PointerEvent) {
    const from = pointers.get(event.pointerId);
    if (!from) {
      return;
    }
    const to = getPoint(event);
    pointers.set(event.pointerId, to);
    const pivot = [...pointers.values()].find(point => point !== to);
    if (!pivot) {
      onGesture({ from, to, zoomDelta: 0 });
      return;
    }
    const getSpan = ({ x, y }: Point) => Math.max(Math.hypot(x - pivot.x, y - pivot.y), 1);
    onGesture({ from: pivot, to: pivot, zoomDelta: Math.log2(getSpan(to) / getSpan(from)) });
  }

  element.addEventListener('pointerdown', addPointer, options);
  element.addEventListener('pointermove', movePointer, options);
  element.addEventListener(
    'lostpointercapture',
    event => pointers.delete(event.pointerId),
    options,
  );
  element.addEventListener('dblclick', event => zoomAtPointer(event, 1), options);
  element.addEventListener(
    'wheel',
    event => zoomAtPointer(event, -event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL),
    options,
  );
  return () => controller.abort();
}
