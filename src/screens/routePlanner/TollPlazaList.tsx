import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { TollCoverageNotes } from '../../components/TollCoverageNotes';
import { formatMoney } from '../../domain/decimal';
import type { RouteTolls, TollPlaza } from '../../domain/routingApi';
import { estimateTolls } from '../../domain/tolls';
import { createStylesHook } from '../../theme/theme';

/** Returns a line such as "BR-116 · tariff of 1 Sep 2026". */
function describePlaza({ road, pricePerAxle, tariffDate }: TollPlaza, t: TFunction): string {
  const tariff = tariffDate ? t('tolls.tariffDate', { tariffDate }) : t('tolls.noTariffDate');
  return [road, pricePerAxle !== null && tariff].filter(Boolean).join(' · ');
}

function PlazaRow({ plaza }: { plaza: TollPlaza }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const details = describePlaza(plaza, t);
  return (
    <View accessible>
      <View style={layoutStyles.spread}>
        <AppText style={styles.label}>{plaza.name || t('tolls.unnamedPlaza')}</AppText>
        {plaza.pricePerAxle === null ? (
          <AppText color="warning">{t('tolls.noPrice')}</AppText>
        ) : (
          <AppText>{formatMoney(plaza.pricePerAxle)}</AppText>
        )}
      </View>
      {details !== '' && (
        <AppText variant="caption" color="textMuted">
          {details}
        </AppText>
      )}
    </View>
  );
}

export function TollPlazaList({ tolls }: { tolls: RouteTolls | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const totalPerAxle = estimateTolls(tolls, 1);

  return (
    <Card>
      <View style={layoutStyles.spread}>
        <AppText variant="strong" role="heading">
          {t('tolls.title')}
        </AppText>
        {totalPerAxle && (
          <AppText variant="caption" color="textMuted">
            {t('tolls.pricePerAxle')}
          </AppText>
        )}
      </View>
      {/* A route can pass one plaza twice, so the index is the only unique key. */}
      {tolls?.plazas.map((plaza, index) => (
        <PlazaRow key={index} plaza={plaza} />
      ))}
      {totalPerAxle && (
        <View accessible style={[layoutStyles.spread, styles.total]}>
          <AppText variant="label" style={styles.label}>
            {t('tolls.total')}
          </AppText>
          <AppText variant="strong">{formatMoney(totalPerAxle)}</AppText>
        </View>
      )}
      <TollCoverageNotes tolls={tolls} />
      {tolls && (
        <AppText variant="caption" color="textMuted">
          {t('tolls.credit')}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  total: { borderTopWidth: 1, borderTopColor: colors.border, paddingTop: 12 },
}));
