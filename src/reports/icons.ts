import { LIGHT_COLORS } from '../theme/colors';
import { html } from './html';

const { primary, onPrimary, header } = LIGHT_COLORS;

/** The launcher icon, painted without its mask, which a PDF would hold as a bitmap. */
export const LOGO = html`
  <svg class="logo" viewBox="18 19 72 72" aria-hidden="true">
    <rect x="18" y="19" width="72" height="72" rx="16" fill="${primary}" />
    <g fill="${onPrimary}">
      <rect x="28" y="36" width="33" height="29" rx="4" />
      <path d="M63 43h11l6 10v12H63z" />
    </g>
    <path d="M67 46.5h5l4 7h-9z" fill="${primary}" />
    <g fill="${onPrimary}" stroke="${primary}" stroke-width="2">
      <circle cx="39" cy="65.5" r="6" />
      <circle cx="70.5" cy="65.5" r="6" />
    </g>
    <path d="M37 48.5l5.2 5.2L52.5 43" fill="none" stroke="${primary}" stroke-width="4" />
    <rect x="28" y="72" width="52" height="3" rx="1.5" fill="${header}" />
  </svg>
`;

const GLYPH_PATHS = {
  success: 'M7 12.5l3.5 3.5L17 9',
  warning: 'M12 7v6m0 4v0',
  danger: 'M8.5 8.5l7 7m0-7l-7 7',
};

export type NoticeTone = keyof typeof GLYPH_PATHS;

export function renderToneIcon(tone: NoticeTone) {
  return html`
    <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
      <circle cx="12" cy="12" r="12" />
      <path d="${GLYPH_PATHS[tone]}" />
    </svg>
  `;
}
