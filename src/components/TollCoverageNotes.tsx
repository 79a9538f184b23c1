import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RouteTolls } from '../domain/routingApi';
import { countUnpricedPlazas } from '../domain/tolls';
import { AppText } from './AppText';

/** The gaps that may make this route's toll higher than its estimate. */
function listWarnings(tolls: RouteTolls | undefined, t: TFunction): string[] {
  if (!tolls) {
    return [t('tolls.noData')];
  }
  const warnings: string[] = [];
  const unpricedCount = countUnpricedPlazas(tolls);
  if (tolls.plazas.length === 0) {
    warnings.push(t('tolls.noPlazaFound'));
  }
  if (unpricedCount > 0) {
    warnings.push(t('tolls.unpriced', { count: unpricedCount }));
  }
  if (tolls.crossedStatesWithoutData.length > 0) {
    warnings.push(t('tolls.crossedStates', { states: tolls.crossedStatesWithoutData.join(', ') }));
  }
  return warnings;
}

/** Says what the toll data lacks, so that missing data is never read as a toll-free road. */
export function TollCoverageNotes({ tolls }: { tolls: RouteTolls | undefined }) {
  const { t } = useTranslation();
  const warnings = listWarnings(tolls, t);
  const statesWithoutData = tolls?.statesWithoutData ?? [];

  if (warnings.length === 0 && statesWithoutData.length === 0) {
    return null;
  }
  return (
    <View style={styles.notes}>
      {warnings.map(warning => (
        <AppText key={warning} variant="caption" color="warning">
          {warning}
        </AppText>
      ))}
      {statesWithoutData.length > 0 && (
        <AppText variant="caption" color="textMuted">
          {t('tolls.statesWithoutData', { states: statesWithoutData.join(', ') })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: 4 } });
