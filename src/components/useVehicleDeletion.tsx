import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Vehicle } from '../domain/vehicle';
import { useServices, useStores } from '../hooks/appContext';
import { useDeletion } from '../hooks/useDeletion';
import { useFeedback } from '../hooks/useFeedback';
import { DefaultVehicleSheet } from './DefaultVehicleSheet';

/**
 * Deletes a vehicle after a confirmation. The default vehicle is blocked until the user picks
 * another default in `defaultVehicleSheet`, which the caller renders.
 */
export function useVehicleDeletion(onDeleted?: () => void) {
  const { t } = useTranslation();
  const { vehicles, settings } = useStores();
  const { haptics } = useServices();
  const { requestConfirmation } = useFeedback();
  const confirmDeletion = useDeletion();
  const [blockedVehicle, setBlockedVehicle] = useState<Vehicle | null>(null);

  const deleteVehicle = useCallback(
    async (vehicle: Vehicle) => {
      const { id, name } = vehicle;
      if (settings.getValue().defaultVehicleId === id) {
        haptics.play('warning');
        const shouldChangeDefault = await requestConfirmation({
          title: t('vehicles.blocked.title'),
          message: t('vehicles.blocked.message', { name }),
          confirmLabel: t('vehicles.blocked.confirm'),
        });
        setBlockedVehicle(shouldChangeDefault ? vehicle : null);
        return;
      }
      const texts = {
        title: t('vehicles.deleteTitle'),
        message: t('vehicles.deleteMessage', { name }),
        successMessage: t('vehicles.deleted'),
      };
      if (await confirmDeletion(texts, () => vehicles.remove(id))) {
        onDeleted?.();
      }
    },
    [confirmDeletion, haptics, onDeleted, requestConfirmation, settings, t, vehicles],
  );

  const defaultVehicleSheet = blockedVehicle && (
    <DefaultVehicleSheet
      onChange={() => deleteVehicle(blockedVehicle)}
      onDismiss={() => setBlockedVehicle(null)}
    />
  );

  return { deleteVehicle, defaultVehicleSheet };
}
