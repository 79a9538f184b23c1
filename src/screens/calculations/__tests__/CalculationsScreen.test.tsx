import { screen } from '@testing-library/react-native';
import { buildFullCalculation, buildQuickCalculation } from '../../../testing/records';
import { fillInput, press, renderApp } from '../../../testing/renderApp';

const CALCULATIONS = [
  buildQuickCalculation({ title: 'Lane: Café de São Sebastião' }),
  buildFullCalculation({ title: 'Lane: Soja de Sorriso' }),
];

async function openList() {
  const services = await renderApp({ seed: stores => stores.calculations.restore(CALCULATIONS) });
  await press('Calculations');
  return services;
}

const listTitles = () => screen.queryAllByText(/^Lane/).map(element => element.props.children);

test('search ignores accents, case and word order', async () => {
  await openList();

  await fillInput('Search by title', 'SAO cafe');

  expect(listTitles()).toEqual(['Lane: Café de São Sebastião']);
});

test('filters by kind', async () => {
  await openList();

  await press('Full', 'radio');

  expect(listTitles()).toEqual(['Lane: Soja de Sorriso']);
});

test('a search with no match offers to show all', async () => {
  await openList();
  await fillInput('Search by title', 'minério');

  await press('Show all');

  expect(listTitles()).toHaveLength(2);
});

test('a tap opens the result', async () => {
  await openList();

  await press(/^Lane: Soja/);

  expect(screen.getByText('Where the money goes')).toBeVisible();
});
