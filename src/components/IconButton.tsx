import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { MIN_TARGET_SIZE } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconAction {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
}

export function IconButton(props: IconAction & { color?: ColorName }) {
  const { icon, label, onPress, color = 'textMuted' } = props;
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
