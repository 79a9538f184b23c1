import { StyleSheet, Text, View } from 'react-native';
import type { WaypointKind } from '../../domain/routingApi';
import { WAYPOINT_COLORS } from '../../theme/colors';
import { getPinShape, PIN_SIZE, PIN_TEXT_COLOR } from './pins';

export interface WaypointPinProps {
  kind: WaypointKind;
  label: string;
}

/** A point's badge, the same on the map and in lists. */
export function WaypointPin({ kind, label }: WaypointPinProps) {
  const { borderRadius, fontSize } = getPinShape(kind);
  return (
    <View style={[styles.pin, { borderRadius, backgroundColor: WAYPOINT_COLORS[kind] }]}>
      <Text allowFontScaling={false} style={[styles.label, { fontSize }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { width: PIN_SIZE, height: PIN_SIZE, alignItems: 'center', justifyContent: 'center' },
  label: { color: PIN_TEXT_COLOR, fontWeight: '700', includeFontPadding: false },
});
