import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useFormSelector } from '../../components/form/useFormSelector';
import { TollCoverageNotes } from '../../components/TollCoverageNotes';
import { formatOptionalNumber, NUMBER_RULES } from '../../domain/numberRules';
import { estimateTolls } from '../../domain/tolls';
import { CostField } from './CostField';
import type { FullValues } from './fullValues';
import { useValuesChange } from './useValuesChange';

/** The toll field, with the route's estimate. Once filled, it follows the estimate until edited. */
export function TollField() {
  const { t } = useTranslation();
  const changeValues = useValuesChange();
  const { route, axles, filledText, isEdited } = useFormSelector((values: FullValues) => ({
    route: values.route,
    // A plaza charges the real axles, also where the floor uses a substitute count.
    axles: values.vehicle?.axles ?? values.axles,
    filledText: values.estimatedTollText,
    isEdited: values.estimatedTollText !== null && values.tolls !== values.estimatedTollText,
  }));
  const estimate = estimateTolls(route?.tolls, axles);
  const estimateText = formatOptionalNumber(estimate, NUMBER_RULES.tolls);
  const isFilled = filledText !== null;

  useEffect(() => {
    if (isEdited) {
      changeValues({ estimatedTollText: null });
    } else if (filledText !== null && filledText !== estimateText) {
      changeValues({ tolls: estimateText, estimatedTollText: estimateText });
    }
  }, [isEdited, filledText, estimateText, changeValues]);

  const hintKey = isFilled ? 'full.tollEstimateInUse' : 'full.tollEstimateOffer';
  return (
    <>
      <CostField name="tolls" hint={estimate ? t(hintKey, { axles }) : undefined} />
      {estimate && !isFilled && (
        <Button
          variant="tonal"
          icon="boom-gate-outline"
          label={t('full.useTollEstimate', { amount: estimate })}
          onPress={() => changeValues({ tolls: estimateText, estimatedTollText: estimateText })}
        />
      )}
      {route && <TollCoverageNotes tolls={route.tolls} />}
    </>
  );
}
