import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DeletableRow } from '../../components/DeletableRow';
import { EmptyState } from '../../components/EmptyState';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { useVehicleDeletion } from '../../components/useVehicleDeletion';
import type { Vehicle } from '../../domain/vehicle';
import { useStores } from '../../hooks/appContext';
import { useAllRecords, useSettings } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/types';
import { VehicleRow } from './VehicleRow';

export function VehiclesScreen({ navigation }: ScreenProps<'Vehicles'>) {
  const { t } = useTranslation();
  const vehicleList = useAllRecords(useStores().vehicles);
  const { defaultVehicleId } = useSettings();
  const { deleteVehicle, defaultVehicleSheet } = useVehicleDeletion();

  const renderVehicle = useCallback(
    (vehicle: Vehicle) => (
      <DeletableRow
        id={vehicle.id}
        deleteLabel={t('vehicles.deleteNamed', { name: vehicle.name })}
        onDelete={() => deleteVehicle(vehicle)}
      >
        <VehicleRow
          vehicle={vehicle}
          isDefault={vehicle.id === defaultVehicleId}
          onPress={() => navigation.navigate('VehicleForm', { vehicleId: vehicle.id })}
        />
      </DeletableRow>
    ),
    [defaultVehicleId, deleteVehicle, navigation, t],
  );

  return (
    <Screen
      title={t('vehicles.title')}
      isScrollable={false}
      footer={
        <Button
          icon="plus"
          label={t('vehicles.add')}
          onPress={() => navigation.navigate('VehicleForm')}
        />
      }
    >
      <RecordList
        {...vehicleList}
        renderRecord={renderVehicle}
        emptyState={
          <EmptyState
            icon="truck-outline"
            title={t('vehicles.emptyTitle')}
            message={t('vehicles.emptyMessage')}
          />
        }
      />
      {defaultVehicleSheet}
    </Screen>
  );
}
