import type { settingsTexts as source } from '../pt-BR/settings';

export const settingsTexts: typeof source = {};
