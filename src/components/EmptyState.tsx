import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { type Tone, TONE_COLORS } from './tones';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonAction;
}

/** Fills the space where content would be: nothing yet, nothing found, or a failure. */
export function EmptyState({ icon, title, message, tone = 'info', action }: EmptyStateProps) {
  const { text, fill } = TONE_COLORS[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: useColors()[fill] }]}>
        <Icon name={icon} color={text} size={44} />
      </View>
      <AppText variant="title" role="heading" style={layoutStyles.centeredText}>
        {title}
      </AppText>
      <AppText color="textMuted" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24, gap: 6 },
  circle: {
    width: 88,
    height: 88,
    borderRadius: 44,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 10,
  },
  message: { textAlign: 'center', maxWidth: 300 },
  action: { marginTop: 14, minWidth: 180 },
});
