import { useState } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { useFormSelector } from '../../components/form/useFormSelector';
import { useTripValue } from '../../components/trip/tripValues';
import { CostField } from './CostField';
import { type FullValues, hasRefrigeration } from './fullValues';
import { StepCard } from './StepCard';
import { TollField } from './TollField';

function DeadheadField() {
  const { t } = useTranslation();
  const form = useForm<FullValues>();
  const emptyReturn = useTripValue('emptyReturn');
  const [isOpen, setIsOpen] = useState(() => form.getState().values.deadheadKm !== '');

  if (!isOpen) {
    return (
      <Button
        variant="text"
        icon="plus"
        label={t('full.addDeadhead')}
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <CostField
      name="deadheadKm"
      hint={t(emptyReturn ? 'full.deadheadWithReturnHint' : 'full.deadheadHint')}
    />
  );
}

export function CostsStep({ isPrefilled }: { isPrefilled: boolean }) {
  const { t } = useTranslation();
  const isRefrigerated = useFormSelector(hasRefrigeration);

  return (
    <StepCard
      number={3}
      title={t('full.steps.costs')}
      badge={isPrefilled ? t('full.fromSettings') : undefined}
    >
      <Columns>
        <CostField name="consumptionKmL" />
        <CostField name="dieselPrice" />
      </Columns>
      <CostField name="otherPerKm" hint={t('full.otherPerKmHint')} />
      <TollField />
      <CostField name="cargoValue" />
      <Columns>
        <CostField name="adValoremPct" />
        <CostField name="marginPct" />
      </Columns>
      {isRefrigerated && (
        <Columns>
          <CostField name="refrigerationPerHour" />
          <CostField name="refrigerationHours" />
        </Columns>
      )}
      <DeadheadField />
    </StepCard>
  );
}
