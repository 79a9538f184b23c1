import fc from 'fast-check';
import { expandBox, placeLabels } from '../placeLabels';

function createCandidate(text, x, y, overrides = {}) {
  return {
    text,
    kind: 'town',
    anchor: { x, y },
    width: 60,
    height: 12,
    spacing: 4,
    repeatDistance: 0,
    ...overrides,
  };
}

const listTexts = labels => labels.all().map(label => label.text);

test("a town's name goes below its dot", () => {
  const [label] = placeLabels([createCandidate('Sorriso', 100, 100)]).all();

  expect(label.textCenter.y).toBeGreaterThan(100);
});

test('of two towns at one point, the first keeps its name', () => {
  const labels = placeLabels([createCandidate('Recife', 0, 0), createCandidate('Olinda', 1, 1)]);

  expect(listTexts(labels)).toEqual(['Recife']);
});

test('a name moves aside when the position below is taken', () => {
  const labels = placeLabels([createCandidate('Santos', 0, 0), createCandidate('Guarujá', 40, 0)]);

  expect(labels.all()[1].textCenter.x).toBeGreaterThan(40);
});

test('a road number repeats only beyond its repeat distance', () => {
  const shield = { kind: 'shield', repeatDistance: 200 };

  const labels = placeLabels([0, 100, 400].map(y => createCandidate('BR-163', 0, y, shield)));

  expect(labels.all().map(label => label.anchor.y)).toEqual([0, 400]);
});

test('no two labels overlap', () => {
  const anyPoint = fc.tuple(fc.nat(300), fc.nat(300));
  fc.assert(
    fc.property(fc.array(anyPoint, { minLength: 30 }), points => {
      const labels = placeLabels(points.map(([x, y], index) => createCandidate(`${index}`, x, y)));

      labels.all().forEach(label => expect(labels.search(expandBox(label, 3))).toEqual([label]));
    }),
  );
});
