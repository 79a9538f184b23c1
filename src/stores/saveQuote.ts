import type { QuoteTerms } from '../domain/quote';
import type { Stores } from './createStores';

type QuoteStores = Pick<Stores, 'calculations' | 'quoteSequence'>;

/** Stored quotes count too, because the sequence can be unreadable or older than an import. */
async function reserveQuoteNumber({ calculations, quoteSequence }: QuoteStores): Promise<number> {
  await calculations.load();
  const highestStoredNumber = calculations.store
    .getState()
    .records.reduce((highest, { quote }) => Math.max(highest, quote?.number ?? 0), 0);
  const sequence = await quoteSequence.update(({ lastNumber }) => ({
    lastNumber: Math.max(lastNumber, highestStoredNumber) + 1,
  }));
  return sequence.lastNumber;
}

/**
 * Stores a quote with its calculation, keeping its number if it has one. A new number is written to
 * the sequence first, so a failure between the two writes skips a number and never repeats one.
 */
export async function saveQuote(
  stores: QuoteStores,
  calculationId: string,
  details: QuoteTerms & { issuedOn: string },
): Promise<void> {
  function getCalculation() {
    const calculation = stores.calculations.findRecord(calculationId);
    if (!calculation) {
      throw new Error(`calculationId "${calculationId}" is not stored`);
    }
    return calculation;
  }

  const number = getCalculation().quote?.number ?? (await reserveQuoteNumber(stores));
  await stores.calculations.save({ ...getCalculation(), quote: { ...details, number } });
}
