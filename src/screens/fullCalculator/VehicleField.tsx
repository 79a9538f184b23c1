import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/form/SelectField';
import { type PickerOption, PickerSheet } from '../../components/PickerSheet';
import { TripAxlesField } from '../../components/trip/TripFields';
import { useTripValue } from '../../components/trip/tripValues';
import { getVehicleIcon } from '../../components/vehicleIcon';
import { useStores } from '../../hooks/appContext';
import { useSettings, useVehicles } from '../../hooks/useRecords';
import { describeVehicle } from '../../i18n/describeVehicle';
import { type FullValues, getNoVehicleValues, getVehicleValues } from './fullValues';
import { useValuesChange } from './useValuesChange';

/** Returns a function that opens the vehicle form and selects the vehicle that it adds. */
function useVehicleAddition() {
  const navigation = useNavigation();
  const changeValues = useValuesChange();
  const { store } = useStores().vehicles;

  return () => {
    const knownIds = store.getState().records.map(({ id }) => id);
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      const addedVehicle = store.getState().records.find(({ id }) => !knownIds.includes(id));
      if (addedVehicle) {
        changeValues(getVehicleValues(addedVehicle));
      }
    });
    navigation.navigate('VehicleForm');
  };
}

export function VehicleField() {
  const { t } = useTranslation();
  const changeValues = useValuesChange();
  const vehicles = useVehicles();
  const addVehicle = useVehicleAddition();
  const form = useForm<FullValues>();
  const settings = useSettings();
  const vehicle = useTripValue('vehicle');
  const axles = useTripValue('axles');
  const [isOpen, setIsOpen] = useState(false);

  const options: PickerOption<string | null>[] = [
    ...vehicles.map(option => ({
      value: option.id,
      icon: getVehicleIcon(option),
      label: option.name,
      description: describeVehicle(option, t),
    })),
    { value: null, icon: 'tire', label: t('full.noVehicle') },
  ];

  function selectVehicle(id: string | null) {
    const selected = vehicles.find(option => option.id === id);
    changeValues(
      selected ? getVehicleValues(selected) : getNoVehicleValues(form.getState().values, settings),
    );
  }

  return (
    <>
      <SelectField
        label={t('full.vehicle')}
        icon={vehicle ? getVehicleIcon(vehicle) : 'tire'}
        value={vehicle?.name ?? t('full.noVehicle')}
        detail={vehicle ? t('axles.count', { axles: vehicle.axles }) : undefined}
        hint={
          vehicle && vehicle.axles !== axles ? t('full.substitutedAxles', { axles }) : undefined
        }
        onPress={() => setIsOpen(true)}
      />
      {!vehicle && <TripAxlesField />}
      {isOpen && (
        <PickerSheet
          title={t('full.vehicle')}
          options={options}
          selectedValue={vehicle?.id ?? null}
          onSelect={selectVehicle}
          onDismiss={() => setIsOpen(false)}
        >
          <Button
            variant="tonal"
            icon="plus"
            label={t('full.addVehicle')}
            onPress={() => {
              setIsOpen(false);
              addVehicle();
            }}
          />
        </PickerSheet>
      )}
    </>
  );
}
