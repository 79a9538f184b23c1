import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { layoutStyles } from '../../components/layoutStyles';
import { Touchable } from '../../components/Touchable';
import { formatDistance } from '../../domain/numberRules';
import type { RouteSummary } from '../../domain/route';
import { listEndLabels } from '../../domain/routeRules';
import { countWaypoints } from '../../domain/routingApi';
import { formatDuration } from '../../i18n/formatDuration';

/** Returns a line such as "6 h 50 min · 2 stops · 1 detour". */
function describeTrip({ durationMin, points }: RouteSummary, t: TFunction): string {
  const viaCounts = (['stop', 'detour'] as const).flatMap(kind => {
    const count = countWaypoints(points, kind);
    return count > 0 ? [t(`routes.${kind}Count`, { count })] : [];
  });
  return [formatDuration(durationMin), ...viaCounts].join(' · ');
}

export function RouteRow({ route, onPress }: { route: RouteSummary; onPress(): void }) {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const { name, points, distanceKm } = route;

  return (
    <Touchable
      onPress={onPress}
      style={cardStyles.surface}
      contentStyle={[cardStyles.content, layoutStyles.row]}
    >
      <IconTile icon="map-marker-path" />
      <View style={styles.texts}>
        <AppText variant="medium" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {listEndLabels(points).join(' → ')}
        </AppText>
        <View style={styles.figures}>
          <AppText variant="strong">{formatDistance(distanceKm)}</AppText>
          <AppText variant="caption" color="textMuted" style={layoutStyles.shrink}>
            {describeTrip(route, t)}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
