import { commonTexts } from './en/common';
import { calculatorTexts } from './en/calculator';
import { routesTexts } from './en/routes';
import { reportsTexts } from './en/reports';
import { settingsTexts } from './en/settings';

export const en = {
  ...commonTexts,
  ...calculatorTexts,
  ...routesTexts,
  ...reportsTexts,
  ...settingsTexts,
};
