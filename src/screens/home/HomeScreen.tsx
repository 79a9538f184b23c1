import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CalculationRow } from '../../components/CalculationRow';
import { RevisionOverdueNotice } from '../../components/EditionNotices';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { ReadFailure, UnreadableRecordsNotice } from '../../components/StorageStates';
import { findEdition, isRevisionOverdue } from '../../domain/editions';
import { useStores } from '../../hooks/appContext';
import { useLoadStatus } from '../../hooks/useLoadStatus';
import { useUnreadableCount } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { LATEST_CALCULATION_COUNT } from '../../stores/createStores';
import { Shortcuts } from './Shortcuts';

function EditionLine({ today }: { today: string }) {
  const { t } = useTranslation();
  const edition = findEdition(today);
  if (!edition || isRevisionOverdue(today)) {
    return <RevisionOverdueNotice date={today} />;
  }
  return (
    <View style={styles.edition}>
      <Icon name="check-decagram" color="success" size={18} />
      <AppText variant="caption" color="textMuted" style={layoutStyles.fill}>
        {t('home.edition', { version: edition.version, validFrom: edition.validFrom })}
      </AppText>
    </View>
  );
}

function useLatestCalculations() {
  const { calculations } = useStores();
  const latestCalculations = useStore(
    calculations.store,
    useShallow(state => state.records.slice(0, LATEST_CALCULATION_COUNT)),
  );
  // A deletion leaves the list short, so the next record is read to fill it.
  const isShort = latestCalculations.length < LATEST_CALCULATION_COUNT;
  const refillList = useCallback(
    async () => isShort && calculations.load(LATEST_CALCULATION_COUNT),
    [calculations, isShort],
  );
  return { latestCalculations, ...useLoadStatus(refillList) };
}

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { latestCalculations, status, retry } = useLatestCalculations();
  const openCalculation = useCallback(
    (calculationId: string) => navigation.navigate('Result', { calculationId }),
    [navigation],
  );

  return (
    <Screen title={t('appName')} icon="truck">
      <Shortcuts />
      <EditionLine today={today} />
      <UnreadableRecordsNotice count={useUnreadableCount()} />
      {latestCalculations.length === 0 && status !== 'failed' && (
        <EmptyState
          icon="truck-check-outline"
          title={t('calculations.emptyTitle')}
          message={t('calculations.emptyMessage')}
        />
      )}
      {latestCalculations.length > 0 && (
        <View style={[layoutStyles.spread, styles.listHeader]}>
          <SectionTitle title={t('home.latest')} />
          <Button
            variant="text"
            label={t('home.seeAll')}
            onPress={() => navigation.navigate('Calculations')}
          />
        </View>
      )}
      {latestCalculations.map(calculation => (
        <CalculationRow
          key={calculation.id}
          calculation={calculation}
          today={today}
          onOpen={openCalculation}
        />
      ))}
      {status === 'failed' && <ReadFailure onRetry={retry} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  edition: { flexDirection: 'row', alignItems: 'center', gap: 6, marginHorizontal: 4 },
  listHeader: { marginVertical: -12, marginRight: -8 },
});
