import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';

interface ValueRowProps {
  label: string;
  value: string;
  isStrong?: boolean;
  valueColor?: ColorName;
  /** The colour of a legend swatch before the label. */
  swatchColor?: string;
}

/** A label and its figure. A screen reader reads them as one. */
export function ValueRow({ label, value, isStrong, valueColor, swatchColor }: ValueRowProps) {
  const variant = isStrong ? 'strong' : 'body';
  const color = isStrong ? 'text' : 'textSecondary';
  return (
    <View accessible style={layoutStyles.spread}>
      <View style={styles.label}>
        {swatchColor && <View style={[styles.swatch, { backgroundColor: swatchColor }]} />}
        <AppText variant={variant} color={color} style={layoutStyles.shrink}>
          {label}
        </AppText>
      </View>
      <AppText variant={variant} color={valueColor ?? color} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 8, flexGrow: 1, flexBasis: '45%' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  value: { marginLeft: 'auto', textAlign: 'right' },
});
