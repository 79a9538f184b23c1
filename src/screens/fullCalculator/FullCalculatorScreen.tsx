import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Columns } from '../../components/Columns';
import { AppForm, UnsavedFormGuard } from '../../components/form/AppForm';
import { Screen } from '../../components/Screen';
import { FloorRowNotices } from '../../components/trip/FloorRowNotices';
import { FreightDateField } from '../../components/trip/FreightDateField';
import { CargoTypeField, EmptyReturnField, ModalityField } from '../../components/trip/TripFields';
import { createTripValues } from '../../components/trip/tripValues';
import type { Route } from '../../domain/route';
import { useCalculationBase } from '../../hooks/useCalculationBase';
import { useDefaultVehicle, useSettings } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps, StackParamList } from '../../navigation/types';
import { CostField } from './CostField';
import { CostsStep } from './CostsStep';
import { FullFooter } from './FullFooter';
import {
  buildFullCalculation,
  createFullValues,
  type FullValues,
  getOfferValues,
  getRouteValues,
  toFullValues,
  validateFullValues,
} from './fullValues';
import { RouteStep } from './RouteStep';
import { StepCard } from './StepCard';
import { useValuesChange } from './useValuesChange';
import { VehicleField } from './VehicleField';

function useInitialValues(params: StackParamList['FullCalculator']): FullValues {
  const { calculation, quickValues, route } = params ?? {};
  const settings = useSettings();
  const defaultVehicle = useDefaultVehicle();
  const today = useToday();
  const [newValues] = useState(() => {
    const trip = quickValues?.trip ?? createTripValues(today, defaultVehicle?.axles);
    return {
      ...createFullValues(trip, settings, defaultVehicle),
      ...(quickValues?.offer && getOfferValues(quickValues.offer)),
      ...(route && getRouteValues(route)),
    };
  });
  return useMemo(
    () => (calculation ? toFullValues(calculation) : newValues),
    [calculation, newValues],
  );
}

/** Links each route that the planner hands to the open form; null unlinks it. */
function PlannedRouteLink({ route }: { route: Route | null | undefined }) {
  const changeValues = useValuesChange();
  useEffect(() => {
    if (route !== undefined) {
      changeValues(route ? getRouteValues(route) : { route });
    }
  }, [route, changeValues]);
  return null;
}

export function FullCalculatorScreen({
  navigation,
  route: { params },
}: ScreenProps<'FullCalculator'>) {
  const { t } = useTranslation();
  const base = useCalculationBase(params?.calculation);
  const initialValues = useInitialValues(params);

  function showResult(values: FullValues) {
    const offer = base.offer ?? params?.quickValues?.offer ?? null;
    const draft = buildFullCalculation(values, { ...base, offer }, t);
    if (draft) {
      navigation.navigate('Result', { calculationId: draft.id, draft }, { pop: true });
    }
  }

  return (
    <AppForm initialValues={initialValues} validate={validateFullValues} onSubmit={showResult}>
      <UnsavedFormGuard isUnsaved={params?.isUnsaved} />
      <PlannedRouteLink route={params?.route} />
      <Screen title={t('full.title')} footer={<FullFooter />}>
        <RouteStep />
        <StepCard number={2} title={t('full.steps.table')}>
          <ModalityField />
          <CargoTypeField />
          <VehicleField />
          <FloorRowNotices />
          <EmptyReturnField />
          <FreightDateField />
        </StepCard>
        <CostsStep isPrefilled={!params?.calculation} />
        <StepCard number={4} title={t('full.steps.measures')} badge={t('full.optional')}>
          <Columns>
            <CostField name="weightT" />
            <CostField name="volumeM3" />
          </Columns>
          <AppText variant="caption" color="textMuted">
            {t('full.measuresHint')}
          </AppText>
        </StepCard>
      </Screen>
    </AppForm>
  );
}
