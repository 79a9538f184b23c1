import { StyleSheet, View } from 'react-native';
import { CONTROL_RADIUS, useColors } from '../theme/theme';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon }: { icon: IconName }) {
  return (
    <View style={[styles.tile, { backgroundColor: useColors().tonal }]}>
      <Icon name={icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 42,
    height: 42,
    borderRadius: CONTROL_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
