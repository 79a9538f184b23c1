import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { OptionRow } from '../../components/OptionRow';
import { SearchBox } from '../../components/SearchBox';
import { SheetFrame, SheetPortal } from '../../components/Sheet';
import { SkeletonList } from '../../components/SkeletonList';
import { ReadFailure } from '../../components/StorageStates';
import { formatDistance } from '../../domain/numberRules';
import type { Route, RouteSummary } from '../../domain/route';
import { createSearchMatcher, normalizeSearchText } from '../../domain/searchText';
import { useStores } from '../../hooks/appContext';
import { useAllRecords } from '../../hooks/useRecords';
import { useTask } from '../../hooks/useTask';

const SEARCHABLE_ROUTE_COUNT = 8;
/** The rest are reached by searching. */
const MAX_LISTED_COUNT = 40;

interface RoutePickerSheetProps {
  onSelect(route: Route): void;
  onPlan(): void;
  onDismiss(): void;
}

function getSearchText({ name, points }: RouteSummary): string {
  return normalizeSearchText([name, ...points.map(point => point.label)].join(' '));
}

function RoutePicker({ onSelect, onPlan, onDismiss }: RoutePickerSheetProps) {
  const { t } = useTranslation();
  const { routes } = useStores();
  const { records, status, retry } = useAllRecords(routes);
  const { runTask } = useTask();
  const [query, setQuery] = useState('');
  const isSearchable = records.length >= SEARCHABLE_ROUTE_COUNT;
  const matchesQuery = createSearchMatcher(query);
  const matches = records.filter(route => matchesQuery(getSearchText(route)));

  function selectRoute(summary: RouteSummary) {
    runTask(
      async () => onSelect({ ...summary, polyline: await routes.loadPolyline(summary.id) }),
      t('startup.readFailed.title'),
    );
  }

  return (
    <SheetFrame
      title={t('full.savedRoute')}
      isFullHeight={isSearchable}
      onDismiss={onDismiss}
      footer={<Button variant="tonal" icon="plus" label={t('full.planRoute')} onPress={onPlan} />}
    >
      {isSearchable && (
        <SearchBox label={t('full.searchRoutes')} query={query} onChange={setQuery} />
      )}
      {status === 'failed' && <ReadFailure onRetry={retry} />}
      {status === 'loading' && records.length === 0 && <SkeletonList />}
      {status === 'ready' && matches.length === 0 && (
        <AppText color="textMuted">
          {t(records.length === 0 ? 'full.noSavedRoutes' : 'full.noRouteFound')}
        </AppText>
      )}
      <View>
        {matches.slice(0, MAX_LISTED_COUNT).map(route => (
          <OptionRow
            key={route.id}
            icon="map-marker-path"
            label={route.name}
            description={formatDistance(route.distanceKm)}
            onPress={() => selectRoute(route)}
          />
        ))}
      </View>
    </SheetFrame>
  );
}

export function RoutePickerSheet(props: RoutePickerSheetProps) {
  return (
    <SheetPortal>
      <RoutePicker {...props} />
    </SheetPortal>
  );
}
