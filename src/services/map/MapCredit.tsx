import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { CREDIT_LAYOUT, MAP_COLORS, MAP_CREDIT, type MapColorScheme } from './mapStyle';

interface MapCreditProps {
  colorScheme: MapColorScheme;
  style?: StyleProp<ViewStyle>;
}

/** Names the data's publishers. It is shaped for the map's top right corner. */
export function MapCredit({ colorScheme, style }: MapCreditProps) {
  const colors = MAP_COLORS[colorScheme];
  return (
    <View style={[styles.credit, { backgroundColor: colors.creditBackground }, style]}>
      <Text allowFontScaling={false} style={[styles.text, { color: colors.credit }]}>
        {MAP_CREDIT}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  credit: {
    paddingHorizontal: CREDIT_LAYOUT.padding,
    borderBottomLeftRadius: CREDIT_LAYOUT.cornerRadius,
    pointerEvents: 'none',
  },
  text: { fontSize: CREDIT_LAYOUT.fontSize, lineHeight: CREDIT_LAYOUT.height },
});
