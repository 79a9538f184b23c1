import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { formatDistance, NUMBER_RULES } from '../../domain/numberRules';
import { hasLargeAccessShare } from '../../domain/routeRules';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatDuration } from '../../i18n/formatDuration';
import type { RoutePlan } from './useRoutePlan';
import type { PlannedRoute, RouteFailure } from './useRouteQuery';

function describeFailure(failure: RouteFailure, t: TFunction) {
  if (failure === 'noRoute' || failure === 'tooShort' || failure === 'tooLong') {
    const { min, max } = NUMBER_RULES.distanceKm;
    return {
      tone: 'warning' as const,
      title: t(`planner.refusals.${failure}.title`, { min, max }),
      message: t(`planner.refusals.${failure}.message`, { min, max }),
    };
  }
  return {
    tone: 'danger' as const,
    title: t('planner.failedTitle'),
    message: t(`planner.failures.${failure}`),
  };
}

function useTypeDistanceAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('planner.typeDistance'),
    onPress: () =>
      navigation.navigate('FullCalculator', { route: null }, { pop: true, merge: true }),
  };
}

function FailureNotice({ failure }: { failure: RouteFailure }) {
  const { t } = useTranslation();
  const typeDistanceAction = useTypeDistanceAction();
  const description = describeFailure(failure, t);
  useAnnouncement(description.title);
  // A typed distance has the same upper limit.
  return (
    <Notice {...description} action={failure === 'tooLong' ? undefined : typeDistanceAction} />
  );
}

function OfflineNotice() {
  const { t } = useTranslation();
  const action = useTypeDistanceAction();
  useAnnouncement(t('planner.offline'));
  return <Notice tone="warning" icon="wifi-off" message={t('planner.offline')} action={action} />;
}

function RouteFigures({ route }: { route: PlannedRoute }) {
  const { t } = useTranslation();
  const distance = formatDistance(route.distanceKm);
  const drivingTime = t('planner.drivingTime', { duration: formatDuration(route.durationMin) });
  useAnnouncement(`${distance}, ${drivingTime}`);

  return (
    <>
      <View accessible style={styles.figures}>
        <AppText variant="display">{distance}</AppText>
        <AppText color="textMuted">{drivingTime}</AppText>
      </View>
      {hasLargeAccessShare(route) && (
        <Notice
          tone="info"
          message={t('planner.accessEstimate', { distanceKm: route.accessDistanceKm })}
        />
      )}
    </>
  );
}

/** The route's distance and driving time, or the reason why there are none. */
export function RouteStatus({ plan: { route, failure } }: { plan: RoutePlan }) {
  const isOnline = useIsOnline();
  if (!route && !isOnline) {
    return <OfflineNotice />;
  }
  return (
    <>
      {route && <RouteFigures route={route} />}
      {failure && <FailureNotice failure={failure} />}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
});
