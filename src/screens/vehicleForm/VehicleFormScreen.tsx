import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { AppForm, UnsavedFormGuard, useSubmit } from '../../components/form/AppForm';
import type { IconAction } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useVehicleDeletion } from '../../components/useVehicleDeletion';
import { useServices, useStores } from '../../hooks/appContext';
import { useFeedback } from '../../hooks/useFeedback';
import { useSettings } from '../../hooks/useRecords';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/types';
import { createIdentity } from '../../stores/createIdentity';
import { VehicleFields } from './VehicleFields';
import {
  applyVehicleValues,
  createBlankVehicle,
  createVehicleValues,
  validateVehicleValues,
  type VehicleValues,
} from './vehicleValues';

/** Read once, so that saving twice stores one vehicle and a save does not reset the form. */
function useInitialState(vehicleId: string | undefined) {
  const { vehicles, settings } = useStores();
  const { clock } = useServices();
  const [initialState] = useState(() => {
    const savedVehicle = vehicleId ? vehicles.findRecord(vehicleId) : undefined;
    const vehicle =
      savedVehicle ?? createBlankVehicle(createIdentity(clock), settings.getValue().consumptionKmL);
    const isFirstVehicle = vehicles.store.getState().records.length === 0;
    const initialValues = createVehicleValues(vehicle, isFirstVehicle ? true : null);
    return { vehicle, initialValues, isNew: !savedVehicle };
  });
  return initialState;
}

function SaveButton({ isLoading }: { isLoading: boolean }) {
  const { t } = useTranslation();
  return <Button label={t('actions.save')} isLoading={isLoading} onPress={useSubmit()} />;
}

export function VehicleFormScreen({ navigation, route }: ScreenProps<'VehicleForm'>) {
  const { t } = useTranslation();
  const { vehicles, settings } = useStores();
  const { showSuccess } = useFeedback();
  const { runTask, isRunning } = useTask();
  const { vehicle, initialValues, isNew } = useInitialState(route.params?.vehicleId);
  const isSavedDefault = useSettings().defaultVehicleId === vehicle.id;
  const { deleteVehicle, defaultVehicleSheet } = useVehicleDeletion(closeForm);

  /** `popTo` passes the unsaved-changes guard, and `merge` keeps the opener's params. */
  function closeForm() {
    const { routes } = navigation.getState();
    const opener = routes[routes.findIndex(({ key }) => key === route.key) - 1];
    if (opener) {
      navigation.dispatch(StackActions.popTo(opener.name, undefined, { merge: true }));
    }
  }

  async function saveVehicle(values: VehicleValues) {
    const isDefault = values.isDefault ?? isSavedDefault;
    const isSaved = await runTask(async () => {
      // The vehicle goes first, so that the settings never name one that is not stored.
      await vehicles.save(applyVehicleValues(vehicle, values));
      if (isDefault !== isSavedDefault) {
        await settings.update({ defaultVehicleId: isDefault ? vehicle.id : null });
      }
    });
    if (isSaved) {
      showSuccess(t('vehicles.saved'));
      closeForm();
    }
  }

  const deleteAction: IconAction = {
    icon: 'trash-can-outline',
    label: t('vehicles.deleteNamed', { name: vehicle.name }),
    onPress: () => deleteVehicle(vehicle),
  };

  return (
    <AppForm
      initialValues={initialValues}
      validate={values => validateVehicleValues(values, t)}
      onSubmit={saveVehicle}
    >
      <UnsavedFormGuard />
      <Screen
        title={t(isNew ? 'vehicles.form.newTitle' : 'vehicles.form.editTitle')}
        actions={isNew ? [] : [deleteAction]}
        footer={<SaveButton isLoading={isRunning} />}
      >
        <VehicleFields isSavedDefault={isSavedDefault} />
      </Screen>
      {defaultVehicleSheet}
    </AppForm>
  );
}
