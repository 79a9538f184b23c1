import { createPlazaLocator } from '../plazaLocator';

const METERS_PER_DEGREE = 111_000;

function createPoint(eastMeters, northMeters = 0) {
  return { x: -48 + eastMeters / METERS_PER_DEGREE, y: northMeters / METERS_PER_DEGREE };
}

function createPlaza(name, { x, y }, headingDegrees = null) {
  return { name, lon: x, lat: y, heading_degrees: headingDegrees, kind: 'main_line' };
}

function findNames(plazas, line) {
  return createPlazaLocator(plazas)
    .findPassedPlazas(line)
    .map(plaza => plaza.name);
}

const eastboundLine = [createPoint(-5_000), createPoint(5_000)];

it('counts a plaza within 200 m only', () => {
  const plazas = [
    createPlaza('near', createPoint(0, 190)),
    createPlaza('far', createPoint(0, 210)),
  ];
  expect(findNames(plazas, eastboundLine)).toEqual(['near']);
});

it('counts a heading within 60° only', () => {
  const plazas = [
    createPlaza('along', createPoint(0), 145),
    createPlaza('across', createPoint(0), 155),
  ];
  expect(findNames(plazas, eastboundLine)).toEqual(['along']);
});

it('compares headings across north', () => {
  const line = [createPoint(0, -1_000), createPoint(100, 1_000)];
  expect(findNames([createPlaza('north', createPoint(0), 350)], line)).toEqual(['north']);
});

it('orders the plazas of one segment by distance', () => {
  const plazas = [
    createPlaza('second', createPoint(1_000)),
    createPlaza('first', createPoint(-1_000)),
  ];
  expect(findNames(plazas, eastboundLine)).toEqual(['first', 'second']);
});

it('counts one pass over many short segments once', () => {
  const line = [-500, -100, 0, 0, 100, 500].map(eastMeters => createPoint(eastMeters));
  expect(findNames([createPlaza('plaza', createPoint(0))], line)).toEqual(['plaza']);
});
