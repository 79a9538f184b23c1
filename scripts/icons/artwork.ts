/** The app's mark as SVG: a truck with a check mark on its trailer, standing on a firm floor line. */
const BLUE = '#2563EB';
const LIGHT_BLUE = '#3B82F6';
const DARK_BLUE = '#1D4ED8';
const WHITE = '#FFFFFF';
export const NAVY = '#111827';

/** Coordinates use Android's 108-unit adaptive icon canvas, whose central 72 units are visible. */
const FULL_VIEW_BOX = '0 0 108 108';
const VISIBLE_VIEW_BOX = '18 18 72 72';

/** Fits the mark inside the 66-unit circle that no launcher mask crops. */
const MARK_TRANSFORM = 'translate(54 54) scale(0.94) translate(-54 -55)';

const TRAILER = '<rect x="28" y="36" width="33" height="29" rx="4"/>';
const CAB =
  '<path d="M65 43h6.6a4 4 0 0 1 3.4 1.9l4.2 6.9a5.5 5.5 0 0 1 .8 2.9V62a3 3 0 0 1-3 3H63V45a2 2 0 0 1 2-2z"/>';
const WINDOW =
  '<path d="M67.5 46.5h3.6a1.5 1.5 0 0 1 1.3.7l3.1 5a.8.8 0 0 1-.7 1.3h-7.3a1 1 0 0 1-1-1v-5a1 1 0 0 1 1-1z"/>';
const CHECK_MARK =
  '<path d="M37 48.5l5.2 5.2 10.3-10.7" fill="none" stroke="black" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>';
const FLOOR_LINE = '<rect x="28" y="72" width="52" height="3" rx="1.5"/>';

function drawWheelCircles(radius: number): string {
  return [39, 70.5].map(x => `<circle cx="${x}" cy="65.5" r="${radius}"/>`).join('');
}

/** Details are cut out rather than painted, so the mark also works as a one-colour silhouette. */
function drawMark(floorColor: string): string {
  return `
    <mask id="body" maskUnits="userSpaceOnUse" x="0" y="0" width="108" height="108">
      <g fill="white">${TRAILER}${CAB}</g>
      <g fill="black">${WINDOW}${CHECK_MARK}${drawWheelCircles(6.8)}</g>
      <g fill="white">${drawWheelCircles(5)}</g>
      <g fill="black">${drawWheelCircles(1.9)}</g>
    </mask>
    <g transform="${MARK_TRANSFORM}">
      <rect width="108" height="108" fill="${WHITE}" mask="url(#body)"/>
      <g fill="${floorColor}">${FLOOR_LINE}</g>
    </g>`;
}

const GRADIENT = `
  <linearGradient id="gradient" gradientUnits="userSpaceOnUse" x1="36" y1="18" x2="72" y2="90">
    <stop stop-color="${LIGHT_BLUE}"/>
    <stop offset="0.45" stop-color="${BLUE}"/>
    <stop offset="1" stop-color="${DARK_BLUE}"/>
  </linearGradient>`;

function createSvg(viewBox: string, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">${content}</svg>`;
}

function drawIcon(cornerRadius: number): string {
  const background = `<rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="url(#gradient)"/>`;
  return createSvg(VISIBLE_VIEW_BOX, GRADIENT + background + drawMark(NAVY));
}

export const ARTWORK = {
  square: drawIcon(0),
  rounded: drawIcon(16),
  circle: drawIcon(36),
  adaptiveBackground: createSvg(
    FULL_VIEW_BOX,
    `${GRADIENT}<rect width="108" height="108" fill="url(#gradient)"/>`,
  ),
  adaptiveForeground: createSvg(FULL_VIEW_BOX, drawMark(NAVY)),
  adaptiveMonochrome: createSvg(FULL_VIEW_BOX, drawMark(WHITE)),
};
