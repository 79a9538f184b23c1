/** Fixtures and user steps that the planner's tests share. */
import { act, screen } from '@testing-library/react-native';
import type { Route } from '../../../domain/route';
import type { RouteResponse } from '../../../domain/routingApi';
import { buildRoute } from '../../../testing/records';
import { fillInput, press, renderApp } from '../../../testing/renderApp';
import { createTestServices } from '../../../testing/testServices';

export const SEARCH_LABEL = 'Town, address or postcode';
export const SAO_PAULO = { label: 'São Paulo, SP', lat: -23.5505, lon: -46.6333 };
export const RIO = { label: 'Rio de Janeiro, RJ', lat: -22.9068, lon: -43.1729 };
export const RESENDE = { label: 'Resende, RJ', lat: -22.4705, lon: -44.4509 };

export const ROUTE_RESPONSE: RouteResponse = {
  distanceKm: 432.5,
  durationMin: 400,
  accessDistanceKm: 1,
  polyline: 'ruvnCbas{GsjgAccrC',
};

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Services whose backend suggests three towns by prefix and returns `response` as the route. */
export function createPlannerServices(response: Partial<RouteResponse> = {}) {
  const services = createTestServices();
  services.routing.searchPlaces.mockImplementation(async (query: string) => ({
    status: 'ok',
    value: [SAO_PAULO, RIO, RESENDE].filter(place => place.label.startsWith(query)),
  }));
  services.routing.calculateRoute.mockResolvedValue({
    status: 'ok',
    value: { ...ROUTE_RESPONSE, ...response },
  });
  return services;
}

/** Types `text` and waits for the debounce and the response. */
export async function searchPlaces(text: string) {
  await fillInput(SEARCH_LABEL, text);
  await advanceTime(300);
  await advanceTime(1);
}

export async function pickPlace(label: string) {
  await searchPlaces(label);
  await press(label);
}

export async function calculateRoute() {
  await press('Calculate route');
  await advanceTime(1);
}

export async function openOriginSearch(services = createPlannerServices()) {
  await renderApp({ services });
  await press('New route');
  await press(/^Origin/);
  return services;
}

/** Opens a new route from São Paulo to Rio, not calculated yet. */
export async function planEnds(services = createPlannerServices()) {
  await openOriginSearch(services);
  await pickPlace(SAO_PAULO.label);
  await pickPlace(RIO.label);
  return services;
}

export async function openSavedRoute(overrides: Partial<Route> = {}) {
  const route = buildRoute(overrides);
  const services = await renderApp({
    services: createPlannerServices(),
    seed: stores => stores.routes.restore([route]),
  });
  await press('Routes');
  await press(new RegExp(`^${route.name}`));
  return services;
}

/** Returns the rows' names, such as "Origin: São Paulo, SP", in travel order. */
export function listPointLabels(): string[] {
  return screen
    .getAllByRole('button', { name: /^(Origin|Stop \d|Detour \d|Destination): / })
    .map(row => row.props['aria-label'] ?? row.props.accessibilityLabel);
}

export function getMapProps() {
  return screen.getByTestId('route-map').props;
}
