import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../hooks/appContext';
import { CONTROL_RADIUS, createStylesHook, MIN_TARGET_SIZE } from '../../theme/theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface ChoiceChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A single choice in one row, or in two when one would make the targets too narrow. */
export function ChoiceChips<Value extends string | number>(props: ChoiceChipsProps<Value>) {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  const { haptics } = useServices();
  const [isNarrow, setIsNarrow] = useState(false);
  const columnCount = isNarrow ? Math.ceil(options.length / 2) : options.length;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isNarrow && styles.wrappedGroup]}
      onLayout={({ nativeEvent: { layout } }) =>
        setIsNarrow(layout.width > 0 && layout.width < options.length * MIN_TARGET_SIZE)
      }
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            style={[styles.target, { width: `${100 / columnCount}%` }]}
            contentStyle={[styles.chip, isSelected && styles.selectedChip]}
            onPress={() => {
              haptics.play('selection');
              onChange(option.value);
            }}
          >
            <AppText
              variant="strong"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  // The gaps belong to the targets; the negative margin lines the chips up with the fields.
  group: { flexDirection: 'row', margin: -4 },
  wrappedGroup: { flexWrap: 'wrap' },
  target: { padding: 4, borderRadius: CONTROL_RADIUS + 4 },
  chip: {
    flexGrow: 1,
    minHeight: 44,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.subtle,
    justifyContent: 'center',
  },
  selectedChip: { backgroundColor: colors.primary },
  label: { textAlign: 'center' },
}));
