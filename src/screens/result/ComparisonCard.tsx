import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ValueRow } from '../../components/ValueRow';
import type { FullCalculation } from '../../domain/calculation';
import { formatMoney } from '../../domain/decimal';
import { CONTROL_RADIUS, createStylesHook } from '../../theme/theme';

const RATE_NAMES = ['perKm', 'perTonne', 'perM3'] as const;

export function ComparisonCard({
  calculation: { result, modality },
}: {
  calculation: FullCalculation;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card title={t('result.comparison')}>
      <View style={styles.rates}>
        {RATE_NAMES.map(name => {
          const rate = result[name];
          return (
            rate !== null && (
              <View key={name} accessible style={styles.rate}>
                <AppText variant="strong">{formatMoney(rate)}</AppText>
                <AppText variant="caption" color="textMuted">
                  {t(`result.${name}`)}
                </AppText>
              </View>
            )
          );
        })}
      </View>
      <ValueRow
        label={t('result.tableMinimum', { modality })}
        value={formatMoney(result.floorValue)}
      />
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  rates: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  rate: { flexGrow: 1, padding: 10, borderRadius: CONTROL_RADIUS, backgroundColor: colors.subtle },
}));
