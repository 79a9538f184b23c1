import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';
import { createI18n } from '../../i18n/createI18n';
import { LIGHT_THEME } from '../../theme/theme';
import { TollCoverageNotes } from '../TollCoverageNotes';

const PLAZA = { name: 'Arujá', road: 'BR-116', pricePerAxle: 4.5, tariffDate: '2026-09-01' };
const TOLLS = { plazas: [PLAZA], statesWithoutData: [], crossedStatesWithoutData: [] };

function renderNotes(tolls) {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <PaperProvider theme={LIGHT_THEME}>
        <TollCoverageNotes tolls={tolls} />
      </PaperProvider>
    </I18nextProvider>,
  );
  return screen.queryAllByText(/./).map(element => element.props.children);
}

test('says nothing when the data is complete', () => {
  expect(renderNotes(TOLLS)).toEqual([]);
});

test('does not present missing data as no toll', () => {
  expect(renderNotes(undefined)).toEqual([
    'There is no toll data for this route. It may still have tolls: check before you agree.',
  ]);
});

test('does not present an empty list of plazas as no toll', () => {
  expect(renderNotes({ ...TOLLS, plazas: [] })).toEqual([
    'No known toll plaza on this route. It may still have tolls: check.',
  ]);
});

test('counts the plazas with no price', () => {
  const unpricedPlaza = { ...PLAZA, pricePerAxle: null };

  expect(renderNotes({ ...TOLLS, plazas: [unpricedPlaza, PLAZA, unpricedPlaza] })).toEqual([
    '2 plazas have no price and are left out of the estimate.',
  ]);
});

test('names the states with no data, and those of them on the route', () => {
  const states = { statesWithoutData: ['AM', 'MA', 'PA'], crossedStatesWithoutData: ['PA'] };

  expect(renderNotes({ ...TOLLS, ...states })).toEqual([
    'The route crosses PA, where there is no toll data.',
    'States with no toll data: AM, MA, PA.',
  ]);
});
