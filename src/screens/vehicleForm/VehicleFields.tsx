import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { AxlesField } from '../../components/form/AxlesField';
import { NumberField } from '../../components/form/NumberField';
import { SwitchRow } from '../../components/form/SwitchRow';
import { TextField } from '../../components/form/TextField';
import { NUMBER_RULES } from '../../domain/numberRules';
import { parsePlate } from '../../domain/plate';
import type { VehicleValues } from './vehicleValues';

const FIELD_OPTIONS = { subscription: { value: true }, allowNull: true };

function useInput<Name extends keyof VehicleValues>(name: Name) {
  const { value, onChange } = useField<VehicleValues[Name]>(name, FIELD_OPTIONS).input;
  return { value, onChange };
}

/** `isSavedDefault` is whether the settings name this vehicle as the default now. */
export function VehicleFields({ isSavedDefault }: { isSavedDefault: boolean }) {
  const { t } = useTranslation();
  const axlesInput = useInput('axles');
  const refrigeratedInput = useInput('refrigerated');
  const defaultInput = useInput('isDefault');

  return (
    <>
      <Card>
        <TextField
          name="name"
          label={t('vehicles.form.name')}
          placeholder={t('vehicles.form.namePlaceholder')}
          autoComplete="off"
        />
        <TextField
          name="plate"
          label={t('vehicles.form.plate')}
          hint={t('vehicles.form.plateHint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          formatOnBlur={text => parsePlate(text) ?? text}
        />
        <AxlesField {...axlesInput} />
        <NumberField
          name="consumptionKmL"
          label={t('fields.consumptionKmL')}
          hint={t('vehicles.form.consumptionHint')}
          rule={NUMBER_RULES.consumptionKmL}
        />
      </Card>
      <Card>
        <SwitchRow
          label={t('vehicles.form.refrigerated')}
          hint={t('vehicles.form.refrigeratedHint')}
          {...refrigeratedInput}
        />
        {refrigeratedInput.value && (
          <NumberField
            name="refrigerationCostPerHour"
            label={t('fields.refrigerationPerHour')}
            hint={t('vehicles.form.refrigerationHint')}
            rule={NUMBER_RULES.refrigerationPerHour}
          />
        )}
        <SwitchRow
          label={t('vehicles.defaultVehicle')}
          hint={t('vehicles.form.defaultHint')}
          value={defaultInput.value ?? isSavedDefault}
          onChange={isOn => defaultInput.onChange(isOn === isSavedDefault ? null : isOn)}
        />
      </Card>
    </>
  );
}
