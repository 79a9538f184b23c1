import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface TouchableProps extends Omit<ViewProps, 'hitSlop'> {
  onPress(): void;
  disabled?: boolean;
  /** The shape and fill, which clip the ripple. */
  style?: ViewProps['style'];
  /** The arrangement of `children`. */
  contentStyle?: ViewProps['style'];
  children: ReactNode;
}

/** Any pressable area. It is a button unless `role` says otherwise. */
export function Touchable({ role = 'button', contentStyle, children, ...props }: TouchableProps) {
  return (
    <TouchableRipple borderless role={role} {...props}>
      <View style={contentStyle}>{children}</View>
    </TouchableRipple>
  );
}
