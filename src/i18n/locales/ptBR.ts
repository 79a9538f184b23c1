import { commonTexts } from './pt-BR/common';
import { calculatorTexts } from './pt-BR/calculator';
import { routesTexts } from './pt-BR/routes';
import { reportsTexts } from './pt-BR/reports';
import { settingsTexts } from './pt-BR/settings';

export const ptBR = {
  ...commonTexts,
  ...calculatorTexts,
  ...routesTexts,
  ...reportsTexts,
  ...settingsTexts,
};
