import { useState } from 'react';
import type { Calculation } from '../domain/calculation';
import { createIdentity } from '../stores/createIdentity';
import { useServices } from './appContext';

export interface CalculationBase extends Pick<
  Calculation,
  'id' | 'createdAt' | 'updatedAt' | 'offer' | 'quote'
> {
  customTitle: string | null;
}

/** The fields that a calculator does not edit: those of `edited`, or those of a new record. */
export function useCalculationBase(edited: Calculation | undefined): CalculationBase {
  const { clock } = useServices();
  const [newIdentity] = useState(() => createIdentity(clock));
  if (!edited) {
    return { ...newIdentity, offer: null, quote: null, customTitle: null };
  }
  const { id, createdAt, updatedAt, offer, quote, hasCustomTitle, title } = edited;
  return { id, createdAt, updatedAt, offer, quote, customTitle: hasCustomTitle ? title : null };
}
