import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CalculationRow } from '../../components/CalculationRow';
import { DeletableRow } from '../../components/DeletableRow';
import { EmptyState } from '../../components/EmptyState';
import { ChoiceChips } from '../../components/form/ChoiceChips';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import type { CalculationSummary } from '../../domain/calculation';
import { useStores } from '../../hooks/appContext';
import { useCalculationDeletion } from '../../hooks/useCalculationActions';
import { useAllRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';
import { PAGE_PADDING } from '../../theme/theme';
import { type KindFilter, useCalculationSearch } from './useCalculationSearch';

const KindChips = memo((props: { value: KindFilter; onChange(value: KindFilter): void }) => {
  const { t } = useTranslation();
  const options: { value: KindFilter; label: string }[] = [
    { value: 'all', label: t('calculations.all') },
    { value: 'quick', label: t('calculationKinds.quick') },
    { value: 'full', label: t('calculationKinds.full') },
  ];
  return <ChoiceChips label={t('calculations.filter')} options={options} {...props} />;
});

export function CalculationsScreen({ navigation }: ScreenProps<'Calculations'>) {
  const { t } = useTranslation();
  const today = useToday();
  const list = useAllRecords(useStores().calculations);
  const deleteCalculation = useCalculationDeletion();
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<KindFilter>('all');
  const matches = useCalculationSearch(list.records, query, kind);
  const hasCalculations = list.records.length > 0;

  const openCalculation = useCallback(
    (calculationId: string) => navigation.navigate('Result', { calculationId }),
    [navigation],
  );
  const renderCalculation = useCallback(
    (calculation: CalculationSummary) => (
      <DeletableRow
        id={calculation.id}
        deleteLabel={t('calculations.deleteNamed', { title: calculation.title })}
        onDelete={deleteCalculation}
      >
        <CalculationRow calculation={calculation} today={today} onOpen={openCalculation} />
      </DeletableRow>
    ),
    [t, today, deleteCalculation, openCalculation],
  );

  function clearFilters() {
    setQuery('');
    setKind('all');
  }

  const emptyState = hasCalculations ? (
    <EmptyState
      icon="magnify"
      title={t('calculations.noMatchTitle')}
      message={t('calculations.noMatchMessage')}
      action={{ label: t('calculations.showAll'), onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon="calculator-variant-outline"
      title={t('calculations.emptyTitle')}
      message={t('calculations.emptyMessage')}
      action={{ label: t('quick.title'), onPress: () => navigation.navigate('QuickCalculator') }}
    />
  );

  return (
    <Screen title={t('tabs.CalculationsTab')} isScrollable={false}>
      {hasCalculations && (
        <View style={styles.filters}>
          <SearchBox label={t('calculations.search')} query={query} onChange={setQuery} />
          <KindChips value={kind} onChange={setKind} />
        </View>
      )}
      <RecordList
        {...list}
        records={matches}
        filterKey={`${kind}:${query}`}
        renderRecord={renderCalculation}
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: PAGE_PADDING, paddingTop: PAGE_PADDING, gap: 10 },
});
