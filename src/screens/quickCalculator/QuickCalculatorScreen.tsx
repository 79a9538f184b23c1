import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import {
  AppForm,
  UnsavedFormGuard,
  useSubmit,
  useValidValues,
} from '../../components/form/AppForm';
import { readOffer, toOfferValues } from '../../components/offer/offerValues';
import { Screen } from '../../components/Screen';
import { createTripValues, toTripValues, useFloorRow } from '../../components/trip/tripValues';
import { useCalculationSave, useCalculationShare } from '../../hooks/useCalculationActions';
import { type CalculationBase, useCalculationBase } from '../../hooks/useCalculationBase';
import { useDefaultVehicle } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';
import { FloorPanel } from './FloorPanel';
import { QuickFields } from './QuickFields';
import { buildQuickCalculation, type QuickValues, validateQuickValues } from './quickValues';

function QuickLayout({ base }: { base: CalculationBase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm<QuickValues>();
  const submit = useSubmit();
  const getValidValues = useValidValues<QuickValues>();
  const shareCalculation = useCalculationShare();
  const hasRow = useFloorRow().lookup.status === 'found';

  function openInFull() {
    const { values } = form.getState();
    navigation.navigate('FullCalculator', {
      quickValues: { trip: values, offer: readOffer(values) },
    });
  }

  function shareAsText() {
    const values = getValidValues();
    const calculation = values && buildQuickCalculation(values, base, t);
    if (calculation) {
      shareCalculation(calculation);
    }
  }

  return (
    <Screen
      title={t('quick.title')}
      actions={
        hasRow ? [{ icon: 'share-variant', label: t('share.action'), onPress: shareAsText }] : []
      }
      panel={<FloorPanel />}
      footer={
        <ButtonRow>
          <Button variant="tonal" label={t('quick.openInFull')} onPress={openInFull} />
          <Button label={t('actions.save')} disabled={!hasRow} onPress={submit} />
        </ButtonRow>
      }
    >
      <QuickFields />
    </Screen>
  );
}

export function QuickCalculatorScreen({ navigation, route }: ScreenProps<'QuickCalculator'>) {
  const { t } = useTranslation();
  const edited = route.params?.calculation;
  const base = useCalculationBase(edited);
  const today = useToday();
  const defaultVehicle = useDefaultVehicle();
  const saveCalculation = useCalculationSave();
  const [initialValues] = useState<QuickValues>(() => ({
    ...(edited ? toTripValues(edited) : createTripValues(today, defaultVehicle?.axles)),
    ...toOfferValues(base.offer),
  }));

  async function saveValues(values: QuickValues) {
    const calculation = buildQuickCalculation(values, base, t);
    if (calculation && (await saveCalculation(calculation))) {
      navigation.popTo('Result', { calculationId: calculation.id });
    }
  }

  return (
    <AppForm initialValues={initialValues} validate={validateQuickValues} onSubmit={saveValues}>
      <UnsavedFormGuard />
      <QuickLayout base={base} />
    </AppForm>
  );
}
