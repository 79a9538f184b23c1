import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RoutePlan } from './useRoutePlan';

interface PlannerFooterProps {
  plan: RoutePlan;
  isSaved: boolean;
  onCalculate(): void;
  onSave(): void;
  onUse(): void;
}

export function PlannerFooter({ plan, isSaved, onCalculate, onSave, onUse }: PlannerFooterProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!plan.route || plan.isCalculating) {
    return (
      <Button
        icon="directions"
        label={t(plan.isCalculating ? 'planner.calculating' : 'planner.calculate')}
        isLoading={plan.isCalculating}
        disabled={!isOnline}
        onPress={onCalculate}
      />
    );
  }
  return (
    <ButtonRow>
      {!isSaved && <Button variant="tonal" label={t('planner.save')} onPress={onSave} />}
      <Button label={t('planner.useInCalculation')} onPress={onUse} />
    </ButtonRow>
  );
}
