import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { ValueRow } from '../../components/ValueRow';
import type { Calculation } from '../../domain/calculation';
import { formatMoney } from '../../domain/decimal';
import { priceCalculation } from '../../domain/priceCalculation';
import { useToday } from '../../hooks/useToday';

interface RecalculateSheetProps {
  calculation: Calculation;
  onReplace(recalculated: Calculation): void;
  onDismiss(): void;
}

function VersionCard({ title, calculation }: { title: string; calculation: Calculation }) {
  const { t } = useTranslation();
  const { tableVersion, freightDate, result, kind } = calculation;
  return (
    <Card title={title}>
      <ValueRow
        isStrong={kind === 'quick'}
        label={t('floor.label')}
        value={formatMoney(result.floorValue)}
      />
      {kind === 'full' && (
        <ValueRow isStrong label={t('result.finalValue')} value={formatMoney(result.finalValue)} />
      )}
      <AppText variant="caption" color="textMuted">
        {t('result.source', { tableVersion, freightDate })}
      </AppText>
    </Card>
  );
}

/** Shows the stored values beside today's, and replaces nothing until the user agrees. */
export function RecalculateSheet({ calculation, onReplace, onDismiss }: RecalculateSheetProps) {
  const { t } = useTranslation();
  const recalculated = priceCalculation({ ...calculation, freightDate: useToday() });

  return (
    <Sheet
      title={t('result.recalculateTitle')}
      onDismiss={onDismiss}
      footer={
        <ButtonRow>
          <Button variant="tonal" label={t('result.keep')} onPress={onDismiss} />
          {recalculated && (
            <Button label={t('result.replace')} onPress={() => onReplace(recalculated)} />
          )}
        </ButtonRow>
      }
    >
      <AppText color="textSecondary">{t('result.recalculateMessage')}</AppText>
      <VersionCard title={t('result.before')} calculation={calculation} />
      {recalculated ? (
        <VersionCard title={t('result.after')} calculation={recalculated} />
      ) : (
        <Notice tone="warning" message={t('result.recalculateImpossible')} />
      )}
    </Sheet>
  );
}
