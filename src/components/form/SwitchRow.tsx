import { View } from 'react-native';
import { useServices } from '../../hooks/appContext';
import { CONTROL_RADIUS, createStylesHook, MIN_TARGET_SIZE } from '../../theme/theme';
import { AppText } from '../AppText';
import { layoutStyles } from '../layoutStyles';
import { Touchable } from '../Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so the track is only a picture of its state. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  const styles = useStyles();
  const { haptics } = useServices();

  function toggleValue() {
    haptics.play('selection');
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={toggleValue}
      style={styles.touchable}
      contentStyle={[layoutStyles.row, styles.content]}
    >
      <View style={layoutStyles.fill}>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        {hint && (
          <AppText variant="caption" color="textMuted">
            {hint}
          </AppText>
        )}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  touchable: { borderRadius: CONTROL_RADIUS, marginHorizontal: -6 },
  content: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 6, paddingVertical: 2 },
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.switchTrack },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.onPrimary },
}));
