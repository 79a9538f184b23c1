import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { formatDecimal } from '../../domain/decimal';
import { useStores } from '../../hooks/appContext';
import type { CollectionState } from '../../stores/collection';
import { CONTROL_RADIUS, createStylesHook } from '../../theme/theme';

/** Counts pending keys too, so that the screen reads no record. */
const countRecords = (state: CollectionState<unknown>) =>
  state.records.length + state.pendingKeys.length;

export function RecordCounts() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { calculations, routes, vehicles } = useStores();
  const tiles = [
    { kind: 'calculations', count: useStore(calculations.store, countRecords) },
    { kind: 'routes', count: useStore(routes.store, countRecords) },
    { kind: 'vehicles', count: useStore(vehicles.store, countRecords) },
  ] as const;

  return (
    <View style={styles.row}>
      {tiles.map(({ kind, count }) => (
        <View key={kind} accessible style={styles.tile}>
          <AppText variant="caption" color="textMuted">
            {t(`backup.kinds.${kind}`)}
          </AppText>
          <AppText variant="headline">{formatDecimal(count)}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    minWidth: '26%',
    padding: 10,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.subtle,
  },
}));
