import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { layoutStyles } from '../../components/layoutStyles';
import { MIN_TARGET_SIZE, useColors } from '../../theme/theme';

export function ProgressLabel({ label }: { label: string }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-live="polite"
      style={[layoutStyles.row, styles.row]}
    >
      <View aria-hidden>
        <ActivityIndicator size={20} color={useColors().onTonal} />
      </View>
      <AppText variant="medium" color="textSecondary" style={layoutStyles.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
