import { useMemo } from 'react';
import type { CalculationKind, CalculationSummary } from '../../domain/calculation';
import { createSearchMatcher, normalizeSearchText } from '../../domain/searchText';

export type KindFilter = CalculationKind | 'all';

/** The records load in batches; this keeps each title from being normalized once per batch. */
const normalizedTitles = new WeakMap<CalculationSummary, string>();

function getNormalizedTitle(calculation: CalculationSummary): string {
  const title = normalizedTitles.get(calculation) ?? normalizeSearchText(calculation.title);
  normalizedTitles.set(calculation, title);
  return title;
}

export function useCalculationSearch(
  calculations: CalculationSummary[],
  query: string,
  kind: KindFilter,
) {
  const titles = useMemo(() => calculations.map(getNormalizedTitle), [calculations]);
  return useMemo(() => {
    const matchesQuery = createSearchMatcher(query);
    return calculations.filter(
      (calculation, index) =>
        (kind === 'all' || calculation.kind === kind) && matchesQuery(titles[index] ?? ''),
    );
  }, [calculations, titles, query, kind]);
}
