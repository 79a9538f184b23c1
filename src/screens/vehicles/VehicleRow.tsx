import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { useCardStyles } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { layoutStyles } from '../../components/layoutStyles';
import { Touchable } from '../../components/Touchable';
import { getVehicleIcon } from '../../components/vehicleIcon';
import type { Vehicle } from '../../domain/vehicle';
import { describeVehicle } from '../../i18n/describeVehicle';

interface VehicleRowProps {
  vehicle: Vehicle;
  isDefault: boolean;
  onPress(): void;
}

export function VehicleRow({ vehicle, isDefault, onPress }: VehicleRowProps) {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  return (
    <Touchable
      onPress={onPress}
      style={cardStyles.surface}
      contentStyle={[cardStyles.content, layoutStyles.row]}
    >
      <IconTile icon={getVehicleIcon(vehicle)} />
      <View style={styles.texts}>
        <AppText variant="medium">{vehicle.name}</AppText>
        <AppText variant="caption" color="textMuted">
          {describeVehicle(vehicle, t)}
        </AppText>
        {(isDefault || vehicle.refrigerated) && (
          <View style={styles.badges}>
            {isDefault && <Badge tone="success" label={t('vehicles.defaultBadge')} />}
            {vehicle.refrigerated && <Badge tone="info" label={t('vehicles.form.refrigerated')} />}
          </View>
        )}
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 4 },
});
