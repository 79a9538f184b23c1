import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/theme';
import { AppText } from './AppText';
import { type Tone, TONE_COLORS } from './tones';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { text, fill } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[fill] }]}>
      <AppText variant="badge" color={text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 12, paddingHorizontal: 8, paddingVertical: 2, maxWidth: '100%' },
});
