import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CalculationSummary } from '../domain/calculation';
import { toIsoDate } from '../domain/dates';
import { formatMoney } from '../domain/decimal';
import { formatDistance } from '../domain/numberRules';
import { formatDate, formatDayAndMonth } from '../i18n/formatDate';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { useCardStyles } from './Card';
import { CARGO_ICONS } from './cargoIcons';
import { IconTile } from './IconTile';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

interface CalculationRowProps {
  calculation: CalculationSummary;
  /** YYYY-MM-DD. */
  today: string;
  onOpen(id: string): void;
}

function useCreationDay(createdAt: string, today: string): string {
  const { t, i18n } = useTranslation();
  const date = parseISO(createdAt);
  const ageInDays = differenceInCalendarDays(parseISO(today), date);
  if (ageInDays === 0 || ageInDays === 1) {
    return t(ageInDays === 0 ? 'dates.today' : 'dates.yesterday');
  }
  const isThisYear = toIsoDate(date).slice(0, 4) === today.slice(0, 4);
  return (isThisYear ? formatDayAndMonth : formatDate)(createdAt, i18n.language);
}

export const CalculationRow = memo(({ calculation, today, onOpen }: CalculationRowProps) => {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const day = useCreationDay(calculation.createdAt, today);

  return (
    <Touchable
      onPress={() => onOpen(calculation.id)}
      style={cardStyles.surface}
      contentStyle={[cardStyles.content, layoutStyles.row]}
    >
      <IconTile icon={CARGO_ICONS[calculation.cargoType]} />
      <View style={styles.texts}>
        <View style={layoutStyles.spread}>
          <AppText variant="medium" numberOfLines={2} style={styles.title}>
            {calculation.title}
          </AppText>
          <AppText variant="strong">{formatMoney(calculation.result.finalValue)}</AppText>
        </View>
        <View style={layoutStyles.spread}>
          <AppText variant="caption" color="textMuted" style={layoutStyles.shrink}>
            {`${day} · ${formatDistance(calculation.distanceKm)}`}
          </AppText>
          <Badge label={t(`calculationKinds.${calculation.kind}`)} />
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
