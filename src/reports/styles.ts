import { DARK_COLORS, LIGHT_COLORS as colors } from '../theme/colors';

/** In CSS px: an A4 page and a 16 px gutter on each side. The preview fits this to the screen. */
export const PREVIEW_WIDTH = 826;

const PAGE_STYLES = `
@page { size: A4; margin: 12mm }
* { box-sizing: border-box; margin: 0; padding: 0 }
html {
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
  -webkit-text-size-adjust: none; text-size-adjust: none;
}
body {
  color: ${colors.text}; font: 11.5px/1.35 Roboto, -apple-system, Helvetica, Arial, sans-serif;
  font-variant-numeric: tabular-nums; font-variant-ligatures: none; overflow-wrap: anywhere;
}
/* The page's width is fractional, and the printer would clip a border at its right edge. */
@media print { body { padding: 0 1px } }
@media screen {
  html { background: ${colors.border}; padding: 16px }
  body { width: 210mm; min-height: 297mm; margin: auto; padding: 12mm; background: ${colors.card} }
}
@media screen and (prefers-color-scheme: dark) { html { background: ${DARK_COLORS.background} } }
body > * { margin-top: 12px; page-break-inside: avoid }
body > :first-child { margin-top: 0 }
h1 { font-size: 21px; line-height: 1.2 }
h2 { font-size: 13px; padding-bottom: 4px; border-bottom: 1px solid ${colors.text} }
section > small { display: block; margin-top: 2px }
dt, small { color: ${colors.textMuted}; font-size: 10px; font-weight: 400 }
.user-text { white-space: pre-wrap }
.spread { display: flex; align-items: center; justify-content: space-between; gap: 20px }
.columns { display: flex; gap: 24px }
.columns > * { flex: 1; min-width: 0 }
.aside { flex: none; text-align: right }
.brand { display: flex; flex: none; align-items: center; gap: 7px; font-weight: 700 }
.logo { width: 1.7em; height: 1.7em }
header .brand { font-size: 15px }
footer {
  padding-top: 8px; border-top: 1px solid ${colors.border}; color: ${colors.textMuted};
  font-size: 9.5px; page-break-before: avoid;
}`;

const PART_STYLES = `
.badge {
  margin-left: 6px; padding: 2px 8px; border: 1px solid; border-radius: 10px;
  font-size: 10px; font-weight: 700;
}
.panel { padding: 12px 16px; border-radius: 12px; background: ${colors.header}; color: ${colors.onHeader} }
.panel dt { color: ${colors.onHeaderMuted}; font-size: 11px }
.panel dd { font-size: 15px; font-weight: 700; white-space: nowrap }
.panel .facts { flex-wrap: nowrap; align-items: flex-end; margin: 0 }
.panel .facts > :first-child { flex-grow: 1 }
.panel .facts > :first-child dd { font-size: 28px; line-height: 1.1 }
.facts { display: flex; flex-wrap: wrap; gap: 6px 26px; margin-top: 7px }
.facts dd { font-weight: 700 }
.tiles .facts { flex-wrap: nowrap; gap: 6px }
.tiles .facts > * { flex: 1; padding: 5px 10px; border-radius: 8px; background: ${colors.subtle} }
.tiles dd { font-size: 13px; white-space: nowrap }
table { width: 100%; border-collapse: collapse }
th, td { padding: 3px 0; border-bottom: 1px solid ${colors.border} }
th { font-weight: 400; text-align: left }
th small { margin-left: 3px }
td { padding-left: 10px; text-align: right; white-space: nowrap }
.total th, .total td { border-bottom: 0; font-size: 12.5px; font-weight: 700 }
.notice { display: flex; align-items: center; gap: 9px; padding: 5px 10px; border: 1px solid; border-radius: 8px }
body > .notice, section > .notice { margin-top: 8px }
.notice strong { display: block }
.icon { flex: none; width: 1.5em; height: 1.5em; fill: currentColor }
.icon path { fill: none; stroke: ${colors.card}; stroke-width: 2.6; stroke-linecap: round; stroke-linejoin: round }
.offer { display: flex; align-items: flex-start; justify-content: space-between; gap: 16px }
.offer .facts { column-gap: 16px }
.offer .notice { flex: 0 0 35%; margin-top: 7px }
.success { color: ${colors.success}; background: ${colors.successTint} }
.warning { color: ${colors.warning}; background: ${colors.warningTint} }
.danger { color: ${colors.danger}; background: ${colors.dangerTint} }`;

const ROUTE_STYLES = `
.route { align-items: flex-start; margin-top: 8px }
.route > div { align-self: stretch; display: flex; flex-direction: column }
.map { flex: none; width: 316px; border: 1px solid ${colors.border}; border-radius: 10px }
.points { flex-grow: 1; display: flex; flex-direction: column; list-style: none }
.points li:not(:last-child) { flex-grow: 1 }
.points li { position: relative; display: flex; gap: 9px; padding-bottom: 7px; page-break-inside: avoid }
.points li:not(:last-child)::before {
  content: ''; position: absolute; top: 20px; bottom: 0; left: 9px;
  border-left: 2px solid ${colors.fieldBorder};
}
.points p { padding-top: 2px; font-weight: 700 }
.points small { margin-left: 3px; white-space: nowrap }
.pin {
  flex: none; width: 20px; height: 20px; border-radius: 50%; color: ${colors.onPrimary};
  font-size: 10px; font-weight: 700; line-height: 20px; text-align: center;
}
.pin.detour { border-radius: 5px }`;

const BREAKDOWN_STYLES = `
.bar { display: flex; gap: 2px; height: 12px; margin-top: 9px; border-radius: 6px; overflow: hidden }
.bar span { min-width: 2px }
.legend { display: flex; flex-wrap: wrap; gap: 2px 14px; margin-top: 5px; font-size: 10px; list-style: none }
.swatch { display: inline-block; width: 8px; height: 8px; margin-right: 2px; border-radius: 2px }`;

/** For the documents with less to say, which fill their page with larger type and spacing. */
const SPACIOUS_STYLES = `
.spacious { font-size: 13px }
.spacious > * ~ * { margin-top: 20px }
.spacious h2 { font-size: 14px }
.spacious dt, .spacious small { font-size: 11px }
.spacious th, .spacious td { padding: 7px 0; font-size: 14px }
.spacious th small { display: block; margin: 0 }
.spacious .notice { margin-top: 12px; padding: 10px 12px; font-size: 12px }
.spacious .map { width: 380px }
.spacious .offer .notice { margin-top: 7px }
.issuer p { margin-top: 3px; color: ${colors.textSecondary}; font-size: 12px }
.quote-number { color: ${colors.onTonal}; font-size: 21px; font-weight: 700; line-height: 1.2 }
.client { padding: 12px 16px; border-radius: 12px; background: ${colors.subtle} }
.client .facts { flex-wrap: nowrap; margin: 0 }
.client .facts > * { flex: none }
.client .facts > :first-child { flex: 1 }
.client dd { font-size: 15px }
.quote-total { margin-top: 10px; font-size: 15px; font-weight: 700 }
.quote-total strong { font-size: 26px; line-height: 1.1 }
.notes { margin-top: 7px }`;

export const DOCUMENT_STYLES =
  PAGE_STYLES + PART_STYLES + ROUTE_STYLES + BREAKDOWN_STYLES + SPACIOUS_STYLES;
