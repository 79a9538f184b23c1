import type { SeedData } from '../../dev/sampleData';
import type { Calculation } from '../../src/domain/calculation';
import type { AppDriver } from './app';

/** Stores `calculation` and opens its PDF preview from Result. */
export async function openPdfPreview(
  app: AppDriver,
  calculation: Calculation,
  { issuer, buttonName = 'Generate PDF' }: Pick<SeedData, 'issuer'> & { buttonName?: string } = {},
) {
  await app.seed({ calculations: [calculation], issuer });
  await app.page.getByRole('button', { name: calculation.title }).first().click();
  await app.press(buttonName);
}
