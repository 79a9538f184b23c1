import type { reportsTexts as source } from '../pt-BR/reports';

export const reportsTexts: typeof source = {};
