import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DeletableRow } from '../../components/DeletableRow';
import { EmptyState } from '../../components/EmptyState';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import type { RouteSummary } from '../../domain/route';
import { useStores } from '../../hooks/appContext';
import { useAllRecords } from '../../hooks/useRecords';
import { useRouteDeletion } from '../../hooks/useRouteDeletion';
import type { ScreenProps } from '../../navigation/types';
import { RouteRow } from './RouteRow';

export function RoutesScreen({ navigation }: ScreenProps<'Routes'>) {
  const { t } = useTranslation();
  const routeList = useAllRecords(useStores().routes);
  const deleteRoute = useRouteDeletion();

  const renderRoute = useCallback(
    (route: RouteSummary) => (
      <DeletableRow
        id={route.id}
        deleteLabel={t('routes.deleteNamed', { name: route.name })}
        onDelete={deleteRoute}
      >
        <RouteRow
          route={route}
          onPress={() => navigation.navigate('RoutePlanner', { routeId: route.id })}
        />
      </DeletableRow>
    ),
    [deleteRoute, navigation, t],
  );

  return (
    <Screen
      title={t('tabs.RoutesTab')}
      isScrollable={false}
      footer={
        <Button
          icon="plus"
          label={t('routes.new')}
          onPress={() => navigation.navigate('RoutePlanner')}
        />
      }
    >
      <RecordList
        {...routeList}
        renderRecord={renderRoute}
        emptyState={
          <EmptyState
            icon="map-marker-path"
            title={t('routes.emptyTitle')}
            message={t('routes.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
