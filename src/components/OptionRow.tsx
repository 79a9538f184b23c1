import { View } from 'react-native';
import { CONTROL_RADIUS, createStylesHook, MIN_TARGET_SIZE } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

export interface OptionTexts {
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionRowProps extends OptionTexts {
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  onPress(): void;
}

/** One choice or action in a sheet. */
export function OptionRow(props: OptionRowProps) {
  const { label, description, icon, role = 'button', isSelected, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
      contentStyle={[layoutStyles.row, styles.content]}
    >
      {icon && <Icon name={icon} size={24} />}
      <View style={layoutStyles.fill}>
        <AppText variant="medium">{label}</AppText>
        {description && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {role === 'radio' && isSelected && <Icon name="check" />}
      {role === 'checkbox' && (
        <Icon name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'} size={24} />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  option: { borderRadius: CONTROL_RADIUS, marginHorizontal: -8 },
  selectedOption: { backgroundColor: colors.tonal },
  content: { minHeight: MIN_TARGET_SIZE + 4, paddingHorizontal: 10, paddingVertical: 8 },
}));
