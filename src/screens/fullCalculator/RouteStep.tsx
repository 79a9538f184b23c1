import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { SelectField } from '../../components/form/SelectField';
import { useFormSelector } from '../../components/form/useFormSelector';
import { Notice } from '../../components/Notice';
import { DistanceField } from '../../components/trip/TripFields';
import { formatDistance } from '../../domain/numberRules';
import type { Route } from '../../domain/route';
import { countWaypoints } from '../../domain/routingApi';
import { useStores } from '../../hooks/appContext';
import { useFeedback } from '../../hooks/useFeedback';
import { type FullValues, getRouteValues } from './fullValues';
import { RoutePickerSheet } from './RoutePickerSheet';
import { StepCard } from './StepCard';
import { useValuesChange } from './useValuesChange';

function LinkedRoute({ route, onPick }: { route: Route; onPick(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { routes } = useStores();
  const { requestConfirmation } = useFeedback();
  const changeValues = useValuesChange();

  /** The linked route is a copy, so the saved one opens only while the two are the same. */
  function openRoute() {
    const isSaved = routes.findRecord(route.id)?.computedAt === route.computedAt;
    navigation.navigate('RoutePlanner', isSaved ? { routeId: route.id } : { initialRoute: route });
  }

  async function unlinkRoute() {
    const isConfirmed = await requestConfirmation({
      title: t('full.unlinkTitle'),
      message: t('full.unlinkMessage', { name: route.name }),
      confirmLabel: t('full.unlinkConfirm'),
    });
    if (isConfirmed) {
      changeValues({ route: null });
    }
  }

  return (
    <>
      <SelectField
        label={t('full.linkedRoute')}
        icon="map-marker-path"
        value={route.name}
        detail={formatDistance(route.distanceKm)}
        onPress={onPick}
      />
      {countWaypoints(route.points, 'stop') > 0 && (
        <Notice tone="neutral" message={t('floor.fullLoadScope')} />
      )}
      <ButtonRow>
        <Button variant="tonal" label={t('full.openRoute')} onPress={openRoute} />
        <Button variant="tonal" label={t('full.editDistance')} onPress={unlinkRoute} />
      </ButtonRow>
    </>
  );
}

export function RouteStep() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changeValues = useValuesChange();
  const route = useFormSelector((values: FullValues) => values.route);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function linkRoute(selected: Route) {
    setIsPickerOpen(false);
    changeValues(getRouteValues(selected));
  }

  function planRoute() {
    setIsPickerOpen(false);
    navigation.navigate('RoutePlanner');
  }

  return (
    <StepCard number={1} title={t('full.steps.route')}>
      {route ? (
        <LinkedRoute route={route} onPick={() => setIsPickerOpen(true)} />
      ) : (
        <>
          <DistanceField />
          <Button
            variant="tonal"
            icon="map-marker-path"
            label={t('full.chooseRoute')}
            onPress={() => setIsPickerOpen(true)}
          />
        </>
      )}
      {isPickerOpen && (
        <RoutePickerSheet
          onSelect={linkRoute}
          onPlan={planRoute}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </StepCard>
  );
}
