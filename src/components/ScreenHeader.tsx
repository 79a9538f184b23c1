import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, PAGE_PADDING } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type IconAction, IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  icon?: IconName;
  actions?: IconAction[];
  /** The screen's leading number. It does not scroll, so the keyboard never covers it. */
  panel?: ReactNode;
}

export function ScreenHeader(props: ScreenHeaderProps & { onBack?: () => void }) {
  const { title, icon, actions = [], panel, onBack } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, !!panel && styles.headerWithPanel, { paddingTop: insets.top }]}>
      <View style={[styles.bar, !onBack && styles.rootBar]}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            label={t('actions.back')}
            color="onHeader"
            onPress={onBack}
          />
        )}
        {icon && <Icon name={icon} color="onHeader" size={26} />}
        <AppText
          variant="title"
          color="onHeader"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={[styles.title, icon && styles.titleAfterIcon]}
        >
          {title}
        </AppText>
        {actions.map(action => (
          <IconButton key={action.icon} {...action} color="onHeader" />
        ))}
      </View>
      {panel && <View style={styles.panel}>{panel}</View>}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: { backgroundColor: colors.header },
  headerWithPanel: { borderBottomLeftRadius: 20, borderBottomRightRadius: 20 },
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  rootBar: { paddingLeft: PAGE_PADDING },
  title: { flex: 1 },
  titleAfterIcon: { marginLeft: 10 },
  panel: { paddingHorizontal: PAGE_PADDING, paddingBottom: 14 },
}));
