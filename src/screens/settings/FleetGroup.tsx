import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DefaultVehicleSheet } from '../../components/DefaultVehicleSheet';
import { RowGroup } from '../../components/RowGroup';
import { useDefaultVehicle, useSettings, useVehicles } from '../../hooks/useRecords';
import { FavouritesSheet } from './FavouritesSheet';
import { SettingsRow } from './SettingsRow';

export function FleetGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vehicleCount = useVehicles().length;
  const defaultVehicle = useDefaultVehicle();
  const { favouriteModalities } = useSettings();
  const [openSheet, setOpenSheet] = useState<'defaultVehicle' | 'favourites' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <RowGroup title={t('settings.sections.fleet')}>
        <SettingsRow
          icon="truck"
          title={t('vehicles.title')}
          value={vehicleCount > 0 ? String(vehicleCount) : t('settings.none')}
          onPress={() => navigation.navigate('Vehicles')}
        />
        <SettingsRow
          icon="truck-check"
          title={t('vehicles.defaultVehicle')}
          value={defaultVehicle?.name ?? t('settings.none')}
          onPress={() =>
            vehicleCount > 0 ? setOpenSheet('defaultVehicle') : navigation.navigate('VehicleForm')
          }
        />
        <SettingsRow
          icon="star"
          title={t('settings.favourites.title')}
          value={favouriteModalities.join(', ') || t('settings.favourites.none')}
          onPress={() => setOpenSheet('favourites')}
        />
      </RowGroup>
      {openSheet === 'defaultVehicle' && <DefaultVehicleSheet onDismiss={closeSheet} />}
      {openSheet === 'favourites' && <FavouritesSheet onDismiss={closeSheet} />}
    </>
  );
}
