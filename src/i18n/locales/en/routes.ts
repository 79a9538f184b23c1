import type { routesTexts as source } from '../pt-BR/routes';

export const routesTexts: typeof source = {};
