import sharp from 'sharp';
import { drawDarkLabelTile } from '../drawTile';
import { measureTextWidth } from '../fonts';
import { DARK_LABEL_PALETTE, FEATURE_PALETTE } from '../palette';
import { placeLabels } from '../placeLabels';
import { createTileContext, encodeTile, replaceShape } from '../tileCanvas';
import { COLORS } from '../tileStyle';

function sumAlpha(context) {
  const { data } = context.getImageData(0, 0, 512, 512);
  return data.reduce((sum, value, index) => (index % 4 === 3 ? sum + value : sum), 0);
}

function placeTown(x, y) {
  const text = 'Rondonópolis';
  const width = measureTextWidth(text, 'town');
  return placeLabels([
    { text, kind: 'town', anchor: { x, y }, width, height: 13, spacing: 0, repeatDistance: 0 },
  ]);
}

test('a label on the corner of four tiles is drawn whole', () => {
  const wholeAlpha = sumAlpha(drawDarkLabelTile(placeTown(100, 100), { z: 1, x: 0, y: 0 }));

  const partAlphas = [0, 1].flatMap(x =>
    [0, 1].map(y => sumAlpha(drawDarkLabelTile(placeTown(250, 246), { z: 1, x, y }))),
  );

  expect(Math.min(...partAlphas)).toBeGreaterThan(0);
  expect(partAlphas.reduce((sum, alpha) => sum + alpha) / wholeAlpha).toBeCloseTo(1);
});

test('a transparent tile gives no file', async () => {
  expect(await encodeTile(createTileContext(), DARK_LABEL_PALETTE)).toBeNull();
});

test('water drawn over water is encoded as exactly the water colour', async () => {
  const context = createTileContext();
  replaceShape(context, COLORS.water, () => context.fillRect(0, 0, 100, 100));
  replaceShape(context, COLORS.water, () => context.fillRect(0, 0, 50, 50));

  const pixels = await sharp(await encodeTile(context, FEATURE_PALETTE))
    .raw()
    .toBuffer();

  expect([...pixels.subarray(0, 4)]).toEqual([20, 125, 240, 51]);
});
