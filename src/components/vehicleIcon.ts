import type { Vehicle } from '../domain/vehicle';
import type { IconName } from './Icon';

export function getVehicleIcon(vehicle: Vehicle): IconName {
  return vehicle.refrigerated ? 'truck-snowflake' : 'truck';
}
