import { act } from '@testing-library/react-native';
import { routeSummarySchema } from '../../../domain/route';
import { buildRoute } from '../../../testing/records';
import { press } from '../../../testing/renderApp';
import { FullCalculatorScreen } from '../../fullCalculator/FullCalculatorScreen';
import { calculateRoute, openSavedRoute, planEnds, ROUTE_RESPONSE } from './plannerSteps';

jest.mock('../../fullCalculator/FullCalculatorScreen', () => ({
  FullCalculatorScreen: jest.fn(() => null),
}));

const calculatorMock = jest.mocked(FullCalculatorScreen);
const getCalculatorParams = () => calculatorMock.mock.lastCall[0].route.params;

beforeEach(() => calculatorMock.mockClear());

test('passes an unsaved route as a complete record', async () => {
  await planEnds();
  await calculateRoute();

  await press('Use in calculation');

  const { route } = getCalculatorParams();
  expect(route).toMatchObject({ ...ROUTE_RESPONSE, name: 'São Paulo → Rio de Janeiro' });
  expect(routeSummarySchema.safeParse(route).error).toBeUndefined();
});

test('passes a saved route as it is stored', async () => {
  await openSavedRoute();

  await press('Use in calculation');

  expect(getCalculatorParams()).toEqual({ route: buildRoute() });
});

test('passes an edited route under another id than the saved one', async () => {
  await openSavedRoute();
  await press('Remove Stop 1');
  await calculateRoute();

  await press('Use in calculation');

  expect(getCalculatorParams().route.id).not.toBe(buildRoute().id);
});

test('typing the distance instead opens the calculator with no route', async () => {
  const { connectivity } = await planEnds();
  act(() => connectivity.setOnline(false));

  await press('Type the distance instead');

  expect(getCalculatorParams()).toEqual({});
});
