import type { CargoType } from '../domain/freightTable';
import type { IconName } from './Icon';

export const CARGO_ICONS: Record<CargoType, IconName> = {
  solidBulk: 'barley',
  liquidBulk: 'water-outline',
  refrigerated: 'snowflake',
  containerized: 'train-car-container',
  general: 'package-variant-closed',
  neobulk: 'car-multiple',
  hazardousSolidBulk: 'alert-rhombus-outline',
  hazardousLiquidBulk: 'gas-station-outline',
  hazardousRefrigerated: 'snowflake-alert',
  hazardousContainerized: 'biohazard',
  hazardousGeneral: 'fire',
  pressurizedBulk: 'silo-outline',
};
