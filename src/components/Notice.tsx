import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_RADIUS, useColors } from '../theme/theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { type Tone, TONE_COLORS } from './tones';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information',
  success: 'check-circle',
  warning: 'alert',
  danger: 'close-octagon',
};

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: ButtonAction;
  children?: ReactNode;
}

/** A message with an icon, and optionally the next step. */
export function Notice({ tone, icon, title, message, action, children }: NoticeProps) {
  const { text, fill } = TONE_COLORS[tone];
  return (
    <View style={[styles.notice, { backgroundColor: useColors()[fill] }]}>
      <View style={layoutStyles.row}>
        <Icon name={icon ?? TONE_ICONS[tone]} color={text} />
        <View style={layoutStyles.fill}>
          {title && (
            <AppText variant="strong" color={text}>
              {title}
            </AppText>
          )}
          {message && (
            <AppText variant="note" color={text}>
              {message}
            </AppText>
          )}
        </View>
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: CONTROL_RADIUS, padding: 12, gap: 10 },
});
