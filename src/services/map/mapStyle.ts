export type MapColorScheme = 'light' | 'dark';

export const MAP_COLORS = {
  light: {
    land: '#F1F2EC',
    route: '#2563EB',
    routeCasing: '#FFFFFF',
    credit: '#4B5563',
    creditBackground: 'rgba(255, 255, 255, 0.8)',
  },
  dark: {
    land: '#1A212D',
    route: '#60A5FA',
    routeCasing: '#0B1220',
    credit: '#B4BCC8',
    creditBackground: 'rgba(17, 24, 39, 0.8)',
  },
};

/** In dp. */
export const ROUTE_WIDTH = 4;
export const ROUTE_CASING_WIDTH = 7;

export const MAP_CREDIT = 'DNIT · IBGE · Infra S.A. · Natural Earth';

/** In dp. */
export const CREDIT_LAYOUT = { fontSize: 9, height: 14, padding: 5, cornerRadius: 6 };
