import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ValueRow } from '../../components/ValueRow';
import { type Calculation, getRoute } from '../../domain/calculation';
import { formatMoney } from '../../domain/decimal';
import { countWaypoints } from '../../domain/routingApi';
import { describeFloorTerms } from '../../i18n/describeCalculation';

export function FloorWorkingCard({ calculation }: { calculation: Calculation }) {
  const { t } = useTranslation();
  const { modality, tableVersion, freightDate } = calculation;
  const points = getRoute(calculation)?.points ?? [];

  return (
    <Card title={t('result.working')}>
      {describeFloorTerms(calculation, t).map(({ label, formula, amount }) => (
        <View key={label}>
          <ValueRow label={label} value={formatMoney(amount)} />
          <AppText variant="caption" color="textMuted">
            {formula}
          </AppText>
        </View>
      ))}
      <Divider bold />
      <ValueRow
        isStrong
        label={t('floor.label')}
        value={formatMoney(calculation.result.floorValue)}
      />
      <AppText variant="caption" color="textMuted">
        {[
          t('floor.table', { modality: t(`modalities.${modality}.name`) }),
          t('result.source', { tableVersion, freightDate }),
          t('result.tollsOnTop'),
        ].join('\n')}
      </AppText>
      {countWaypoints(points, 'stop') > 0 && (
        <Notice tone="neutral" message={t('floor.fullLoadScope')} />
      )}
    </Card>
  );
}
