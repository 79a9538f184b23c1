import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { layoutStyles } from '../../components/layoutStyles';
import { Touchable } from '../../components/Touchable';
import { CARD_RADIUS, CONTROL_RADIUS, createStylesHook } from '../../theme/theme';

function ShortcutTile(props: { icon: IconName; title: string; hint: string; onPress(): void }) {
  const cardStyles = useCardStyles();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={props.title}
      onPress={props.onPress}
      style={[cardStyles.surface, styles.tile]}
      contentStyle={cardStyles.content}
    >
      <IconTile icon={props.icon} />
      <View>
        <AppText variant="strong">{props.title}</AppText>
        <AppText variant="caption" color="textMuted">
          {props.hint}
        </AppText>
      </View>
    </Touchable>
  );
}

export function Shortcuts() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <>
      <Touchable
        aria-label={t('quick.title')}
        onPress={() => navigation.navigate('QuickCalculator')}
        style={styles.primary}
        contentStyle={[layoutStyles.row, styles.primaryContent]}
      >
        <View style={styles.primaryIcon}>
          <Icon name="lightning-bolt" color="onPrimary" size={30} />
        </View>
        <View style={layoutStyles.fill}>
          <AppText variant="headline" color="onPrimary">
            {t('quick.title')}
          </AppText>
          <AppText variant="note" color="onPrimary">
            {t('home.quickHint')}
          </AppText>
        </View>
        <Icon name="chevron-right" color="onPrimary" />
      </Touchable>
      <Columns minWidth={136}>
        <ShortcutTile
          icon="calculator-variant"
          title={t('full.title')}
          hint={t('home.fullHint')}
          onPress={() => navigation.navigate('FullCalculator')}
        />
        <ShortcutTile
          icon="map-marker-path"
          title={t('home.newRoute')}
          hint={t('home.newRouteHint')}
          onPress={() => navigation.navigate('RoutePlanner')}
        />
      </Columns>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  primary: { backgroundColor: colors.primary, borderRadius: CARD_RADIUS },
  primaryContent: { paddingVertical: 18, paddingLeft: 14, paddingRight: 8 },
  primaryIcon: {
    padding: 11,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: 'rgba(255, 255, 255, 0.18)',
  },
  tile: { flexGrow: 1 },
}));
