import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the text or the control around it carries the meaning. */
export function Icon({ name, color = 'onTonal', size = 22 }: IconProps) {
  return <MaterialDesignIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
