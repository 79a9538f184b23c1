import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { Touchable } from '../../components/Touchable';
import { MIN_TARGET_SIZE } from '../../theme/theme';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  value?: string;
  onPress(): void;
}

/** A value that does not fit beside the title moves under it. */
export function SettingsRow({ icon, title, value, onPress }: SettingsRowProps) {
  return (
    <Touchable
      aria-label={value ? `${title}: ${value}` : title}
      onPress={onPress}
      contentStyle={[layoutStyles.row, styles.content]}
    >
      <Icon name={icon} />
      <View style={[layoutStyles.fill, layoutStyles.spread]}>
        <AppText variant="medium" style={layoutStyles.shrink}>
          {title}
        </AppText>
        {value && (
          <AppText color="textMuted" numberOfLines={2} style={layoutStyles.shrink}>
            {value}
          </AppText>
        )}
      </View>
      <View style={styles.chevron}>
        <Icon name="chevron-right" color="textMuted" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: MIN_TARGET_SIZE + 4, paddingHorizontal: 14, paddingVertical: 8 },
  chevron: { marginHorizontal: -6 },
});
