import {
  buildFullCalculation,
  buildQuickCalculation,
  buildRouteCalculation,
  TRIP_COSTS,
} from '../../testing/records';
import { createI18n } from '../createI18n';
import { createShareMessage } from '../createShareMessage';

const { t } = createI18n('pt-BR');
const OFFER = {
  amount: '270',
  unit: 'perTonne',
  includesTolls: true,
  tolls: null,
  weightT: null,
  volumeM3: null,
};

const createMessage = calculation => createShareMessage(calculation, t).replaceAll('\u00a0', ' ');

test('holds the trip, the floor, its working, the act and the counter-offer', () => {
  expect(createMessage(buildFullCalculation({ offer: OFFER })).split('\n')).toEqual([
    '1.070 km · Granel sólido · 7 eixos',
    '',
    '*Piso mínimo ANTT: R$ 9.548,68*',
    '1.070 km × 8,1479 + 830,43',
    'Tabela A · Resolução ANTT nº 6.097/2026 · frete de 10/01/2027',
    'O pedágio é pago à parte, além do piso.',
    '',
    'Oferta: R$ 270,00/t. Abaixo do piso: Faltam R$ 458,68.',
    '*Mínimo legal, com pedágio: R$ 282,40/t*',
    '',
    'Calculado no Frete Firme',
  ]);
});

test('does not depend on the costs or the margin', () => {
  const offer = { ...OFFER, amount: '310' };
  const costs = { ...TRIP_COSTS, otherPerKm: '9', dieselPrice: '9', marginPct: '80' };

  expect(createMessage(buildFullCalculation({ offer, costs }))).toBe(
    createMessage(buildFullCalculation({ offer })),
  );
});

test('names the places of a route', () => {
  expect(createMessage(buildRouteCalculation())).toContain(
    'São Paulo, SP → Taubaté, SP → Rio de Janeiro, RJ',
  );
});

test('shows the return leg in the working', () => {
  expect(createMessage(buildQuickCalculation({ emptyReturn: true }))).toContain(
    '500 km × 6,7515 × 1,92 + 665,65',
  );
});

test('makes no counter-offer to an offer that meets the floor', () => {
  const message = createMessage(buildFullCalculation({ offer: { ...OFFER, amount: '310' } }));

  expect(message).toMatch(/Oferta: R\$ 310,00\/t\. Paga o piso\.\n\nCalculado/);
});
