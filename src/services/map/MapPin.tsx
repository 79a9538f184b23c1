import { StyleSheet, View } from 'react-native';
import { WAYPOINT_COLORS } from '../../theme/colors';
import {
  getMapPinScale,
  getPinShape,
  PIN_OUTLINE_WIDTH,
  PIN_SIZE,
  PIN_TAIL_HEIGHT,
  PIN_TEXT_COLOR,
} from './pins';
import { WaypointPin, type WaypointPinProps } from './WaypointPin';

const OUTLINED_SIZE = PIN_SIZE + 2 * PIN_OUTLINE_WIDTH;

/** The lower half is empty, so the tail's tip is the view's centre, which every map anchors. */
export const MAP_PIN_SIZE = {
  width: OUTLINED_SIZE,
  height: 2 * (PIN_SIZE + PIN_OUTLINE_WIDTH + PIN_TAIL_HEIGHT),
};

/** A badge on a tail. It stands above its point and leaves the town's name, below, readable. */
export function MapPin({ kind, label }: WaypointPinProps) {
  const borderRadius = getPinShape(kind).borderRadius + PIN_OUTLINE_WIDTH;
  return (
    <View
      collapsable={false}
      style={[MAP_PIN_SIZE, { transform: [{ scale: getMapPinScale(kind) }] }]}
    >
      <View style={[styles.outline, { borderRadius }]} />
      <View style={[styles.tail, { borderTopColor: WAYPOINT_COLORS[kind] }]} />
      <View style={styles.badge}>
        <WaypointPin kind={kind} label={label} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { width: OUTLINED_SIZE, height: OUTLINED_SIZE, backgroundColor: PIN_TEXT_COLOR },
  badge: { position: 'absolute', top: PIN_OUTLINE_WIDTH, left: PIN_OUTLINE_WIDTH },
  // A triangle whose upper half lies behind the badge.
  tail: {
    position: 'absolute',
    alignSelf: 'center',
    top: MAP_PIN_SIZE.height / 2 - 2 * PIN_TAIL_HEIGHT,
    borderTopWidth: 2 * PIN_TAIL_HEIGHT,
    borderLeftWidth: 1.5 * PIN_TAIL_HEIGHT,
    borderRightWidth: 1.5 * PIN_TAIL_HEIGHT,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
});
