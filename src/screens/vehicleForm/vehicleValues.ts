/** Converts between a vehicle and the values of its form. */
import type { TFunction } from 'i18next';
import type { FormErrors } from '../../components/form/AppForm';
import type { AxleCount } from '../../domain/freightTable';
import {
  formatNumber,
  formatOptionalNumber,
  NUMBER_RULES,
  readNumber,
  readValidNumber,
} from '../../domain/numberRules';
import { parsePlate } from '../../domain/plate';
import type { RecordIdentity } from '../../domain/record';
import { MAX_VEHICLE_NAME_LENGTH, type Vehicle } from '../../domain/vehicle';

const { consumptionKmL: CONSUMPTION_RULE, refrigerationPerHour: REFRIGERATION_RULE } = NUMBER_RULES;

export interface VehicleValues {
  name: string;
  plate: string;
  axles: AxleCount;
  consumptionKmL: string;
  refrigerated: boolean;
  refrigerationCostPerHour: string;
  /** Null follows the settings, which can change while the form is open. */
  isDefault: boolean | null;
}

export function createBlankVehicle(identity: RecordIdentity, consumptionKmL: string): Vehicle {
  return {
    ...identity,
    name: '',
    plate: null,
    axles: 5,
    consumptionKmL,
    refrigerated: false,
    refrigerationCostPerHour: '0',
  };
}

export function createVehicleValues(vehicle: Vehicle, isDefault: boolean | null): VehicleValues {
  const { name, plate, axles, consumptionKmL, refrigerated, refrigerationCostPerHour } = vehicle;
  return {
    name,
    plate: plate ?? '',
    axles,
    consumptionKmL: formatNumber(consumptionKmL, CONSUMPTION_RULE),
    refrigerated,
    refrigerationCostPerHour: formatOptionalNumber(refrigerationCostPerHour, REFRIGERATION_RULE),
    isDefault,
  };
}

function validateName(name: string, t: TFunction): string | null {
  if (name === '') {
    return t('numberErrors.required');
  }
  const maxLength = MAX_VEHICLE_NAME_LENGTH;
  return name.length > maxLength ? t('vehicles.form.nameTooLong', { maxLength }) : null;
}

export function validateVehicleValues(values: VehicleValues, t: TFunction): FormErrors {
  const isPlateValid = values.plate.trim() === '' || parsePlate(values.plate) !== null;
  return {
    name: validateName(values.name.trim(), t),
    plate: isPlateValid ? null : t('vehicles.form.plateInvalid'),
    consumptionKmL: readNumber(values.consumptionKmL, CONSUMPTION_RULE).error,
    refrigerationCostPerHour: values.refrigerated
      ? readNumber(values.refrigerationCostPerHour, REFRIGERATION_RULE).error
      : null,
  };
}

/** Applies values that have passed validation. */
export function applyVehicleValues(vehicle: Vehicle, values: VehicleValues): Vehicle {
  return {
    ...vehicle,
    name: values.name.trim(),
    plate: parsePlate(values.plate),
    axles: values.axles,
    consumptionKmL: readValidNumber(values.consumptionKmL, CONSUMPTION_RULE),
    refrigerated: values.refrigerated,
    refrigerationCostPerHour: values.refrigerated
      ? readValidNumber(values.refrigerationCostPerHour, REFRIGERATION_RULE)
      : '0',
  };
}
