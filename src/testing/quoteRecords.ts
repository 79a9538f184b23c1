import type { IssuerDetails, Quote } from '../domain/quote';
import type { RoutePoint } from '../domain/route';
import { buildRoute } from './records';

/** A made-up company with an alphanumeric CNPJ. */
export const TEST_ISSUER: IssuerDetails = {
  name: 'Transportadora Exemplo Ltda.',
  taxId: '12.ABC.345/01DE-35',
  rntrc: '012345678',
  phone: '(11) 3000-0000',
};

export function buildQuoteDetails(overrides: Partial<Quote> = {}): Quote {
  return {
    number: 7,
    issuedOn: '2027-01-10',
    validUntil: '2027-01-17',
    clientName: 'Cliente Exemplo S.A.',
    notes: '',
    icmsPct: '0',
    ...overrides,
  };
}

/** A route with the most points that the planner allows: 8 stops and 5 detours. */
export function buildLongestRoute(createLabel = (index: number) => `Armazém ${index + 1}, SP`) {
  const kinds: RoutePoint['kind'][] = [
    'origin',
    ...Array(8).fill('stop'),
    ...Array(5).fill('detour'),
    'destination',
  ];
  const points = kinds.map((kind, index) => ({
    kind,
    label: createLabel(index),
    lat: -23.5505 + index * 0.046,
    lon: -46.6333 + index * 0.247,
  }));
  return buildRoute({ points });
}
