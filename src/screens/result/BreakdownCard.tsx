import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ValueRow } from '../../components/ValueRow';
import type { FullCalculation } from '../../domain/calculation';
import { lacksRunningCosts, listCostLines } from '../../domain/costBreakdown';
import { formatMoney } from '../../domain/decimal';
import { formatQuantity, NUMBER_RULES } from '../../domain/numberRules';
import { BREAKDOWN_COLORS } from '../../theme/colors';

export function BreakdownCard({ calculation }: { calculation: FullCalculation }) {
  const { t } = useTranslation();
  const { result, costs, isTollEstimated } = calculation;
  const costLines = listCostLines(calculation);
  const segments = [...costLines, { category: 'profit' as const, amount: result.profit }];
  const margin = formatQuantity(costs.marginPct, NUMBER_RULES.marginPct);

  return (
    <Card title={t('result.breakdown')}>
      <View style={styles.bar}>
        {segments
          .filter(({ amount }) => Number(amount) > 0)
          .map(({ category, amount }) => (
            <View
              key={category}
              style={[
                styles.segment,
                { flexGrow: Number(amount), backgroundColor: BREAKDOWN_COLORS[category] },
              ]}
            />
          ))}
      </View>
      <View style={styles.lines}>
        {costLines.map(({ category, amount }) => (
          <ValueRow
            key={category}
            swatchColor={BREAKDOWN_COLORS[category]}
            label={t(
              category === 'tolls' && isTollEstimated
                ? 'result.estimatedTolls'
                : `costs.${category}`,
            )}
            value={formatMoney(amount)}
          />
        ))}
        <Divider bold />
        <ValueRow isStrong label={t('costs.total')} value={formatMoney(result.totalCost)} />
        <ValueRow
          isStrong
          swatchColor={BREAKDOWN_COLORS.profit}
          label={t('costs.profit')}
          value={formatMoney(result.profit)}
          valueColor="success"
        />
        <Divider bold />
        <ValueRow
          label={t('result.priceWithMargin', { margin })}
          value={formatMoney(result.priceWithMargin)}
        />
      </View>
      {lacksRunningCosts(calculation) && (
        <Notice tone="neutral" message={t('costs.lacksRunningCosts')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 12, gap: 2, borderRadius: 6, overflow: 'hidden' },
  segment: { minWidth: 3 },
  lines: { gap: 9 },
});
