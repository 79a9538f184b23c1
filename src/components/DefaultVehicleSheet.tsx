import { useTranslation } from 'react-i18next';
import { useStores } from '../hooks/appContext';
import { useDefaultVehicle, useVehicles } from '../hooks/useRecords';
import { useTask } from '../hooks/useTask';
import { describeVehicle } from '../i18n/describeVehicle';
import { type PickerOption, PickerSheet } from './PickerSheet';
import { getVehicleIcon } from './vehicleIcon';

interface DefaultVehicleSheetProps {
  /** Called once a different default has been saved. */
  onChange?(): void;
  onDismiss(): void;
}

/** Picks and saves the default vehicle, or none. */
export function DefaultVehicleSheet({ onChange, onDismiss }: DefaultVehicleSheetProps) {
  const { t } = useTranslation();
  const { settings } = useStores();
  const { runTask } = useTask();
  const selectedId = useDefaultVehicle()?.id ?? null;
  const vehicleOptions = useVehicles().map((vehicle): PickerOption<string | null> => ({
    value: vehicle.id,
    label: vehicle.name,
    description: describeVehicle(vehicle, t),
    icon: getVehicleIcon(vehicle),
  }));

  async function saveDefault(defaultVehicleId: string | null) {
    const isChanged = defaultVehicleId !== selectedId;
    if (isChanged && (await runTask(() => settings.update({ defaultVehicleId })))) {
      onChange?.();
    }
  }

  return (
    <PickerSheet
      title={t('vehicles.defaultVehicle')}
      options={[
        ...vehicleOptions,
        {
          value: null,
          label: t('settings.none'),
          description: t('vehicles.noDefaultHint'),
          icon: 'minus-circle-outline',
        },
      ]}
      selectedValue={selectedId}
      onSelect={saveDefault}
      onDismiss={onDismiss}
    />
  );
}
