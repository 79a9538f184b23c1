import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { NameSheet } from '../../components/form/NameSheet';
import type { IconAction } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { MAX_ROUTE_NAME_LENGTH, type Route } from '../../domain/route';
import { type DraftPoint, listPickedPoints, reversePoints } from '../../domain/routePoints';
import { countWaypoints } from '../../domain/routingApi';
import { useServices, useStores } from '../../hooks/appContext';
import { useFeedback } from '../../hooks/useFeedback';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { createIdentity } from '../../stores/createIdentity';
import { CARD_RADIUS, createStylesHook, PAGE_PADDING } from '../../theme/theme';
import { AddPointButtons } from './AddPointButtons';
import { PlaceSearchSheet } from './PlaceSearchSheet';
import { PlannerFooter } from './PlannerFooter';
import { MAP_OVERLAP, PlannerMap } from './PlannerMap';
import { PointList } from './PointList';
import { RouteStatus } from './RouteStatus';
import { SavedRouteMenu } from './SavedRouteMenu';
import { TollPlazaList } from './TollPlazaList';
import { useRoutePlan } from './useRoutePlan';

interface RoutePlannerProps {
  /** The stored version of the route being edited; null for a new route. */
  savedRoute: Route | null;
  /** What a route that is not saved starts from; null starts empty. */
  initialRoute: Route | null;
  onSaved(routeId: string): void;
  onDeleted(): void;
}

export function RoutePlanner({ savedRoute, initialRoute, onSaved, onDeleted }: RoutePlannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { routes } = useStores();
  const { showSuccess } = useFeedback();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const plan = useRoutePlan(savedRoute ?? initialRoute);
  const { points, setPoints, route, hasUnsavedChanges } = plan;
  const [searchedPoint, setSearchedPoint] = useState<DraftPoint | null>(null);
  const [routeToName, setRouteToName] = useState<Route | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  // Under the calculator, the planner must not interrupt that screen's own way back.
  useUnsavedChangesGuard(useIsFocused() && hasUnsavedChanges);

  /** Returns the route on screen as a record, with the identity of `replacedRoute` or a new one. */
  function createRecord(replacedRoute: Route | null): Route | null {
    const { id, createdAt, updatedAt } = replacedRoute ?? createIdentity(clock);
    return route && { ...route, id, createdAt, updatedAt, name: plan.name };
  }

  function calculateRoute() {
    const unpickedPoint = points.find(point => !point.place);
    if (unpickedPoint) {
      setSearchedPoint(unpickedPoint);
      return;
    }
    scrollRef.current?.scrollTo({ y: 0 });
    plan.calculateRoute();
  }

  function openCalculator() {
    // An edited route gets a new id, so that the calculator never takes it for the saved one.
    const record = createRecord(hasUnsavedChanges ? null : savedRoute);
    if (record) {
      navigation.navigate('FullCalculator', { route: record }, { pop: true, merge: true });
    }
  }

  async function saveRoute(record: Route) {
    await routes.save(record);
    onSaved(record.id);
    showSuccess(t('routes.saved'));
  }

  const swapAction: IconAction = {
    icon: 'swap-vertical',
    label: t('planner.swapEnds'),
    onPress: () => setPoints(reversePoints(points)),
  };
  const menuAction: IconAction = {
    icon: 'dots-vertical',
    label: t('planner.moreActions'),
    onPress: () => setIsMenuOpen(true),
  };

  return (
    <Screen
      title={savedRoute?.name ?? t('planner.title')}
      actions={savedRoute ? [swapAction, menuAction] : [swapAction]}
      isScrollable={false}
      footer={
        <PlannerFooter
          plan={plan}
          isSaved={savedRoute !== null && !hasUnsavedChanges}
          onCalculate={calculateRoute}
          onSave={() => setRouteToName(createRecord(savedRoute))}
          onUse={openCalculator}
        />
      }
    >
      <Animated.ScrollView ref={scrollRef}>
        <PlannerMap points={listPickedPoints(points)} polyline={route?.polyline ?? null} />
        <View style={styles.content}>
          <RouteStatus plan={plan} />
          <PointList
            points={points}
            scrollRef={scrollRef}
            onChange={setPoints}
            onSearch={setSearchedPoint}
          />
          <AddPointButtons points={points} onAdd={setSearchedPoint} />
          {countWaypoints(points, 'stop') > 0 && (
            <Notice tone="neutral" message={t('floor.fullLoadScope')} />
          )}
          {route && <TollPlazaList tolls={route.tolls} />}
        </View>
      </Animated.ScrollView>
      {searchedPoint && (
        <PlaceSearchSheet
          points={points}
          initialPoint={searchedPoint}
          onChange={setPoints}
          onClose={() => setSearchedPoint(null)}
        />
      )}
      {savedRoute && isMenuOpen && (
        <SavedRouteMenu
          savedRoute={savedRoute}
          plan={plan}
          onRename={() => setRouteToName(savedRoute)}
          onSaveAsNew={() => setRouteToName(createRecord(null))}
          onRecalculate={calculateRoute}
          onDeleted={onDeleted}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
      {routeToName && (
        <NameSheet
          title={t(routeToName === savedRoute ? 'planner.rename' : 'planner.save')}
          label={t('planner.nameLabel')}
          initialName={routeToName.name}
          maxLength={MAX_ROUTE_NAME_LENGTH}
          onSave={name => saveRoute({ ...routeToName, name })}
          onDismiss={() => setRouteToName(null)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  content: {
    marginTop: -MAP_OVERLAP,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
    backgroundColor: colors.background,
    padding: PAGE_PADDING,
    gap: 12,
  },
}));
