import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { RecordPlaceholder } from '../../components/StorageStates';
import { useStores } from '../../hooks/appContext';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/types';
import { RoutePlanner } from './RoutePlanner';

/** Matches no record: a new route has no id until it is saved. */
const NO_ROUTE_ID = '';

export function RoutePlannerScreen({ navigation, route }: ScreenProps<'RoutePlanner'>) {
  const { t } = useTranslation();
  const routeId = route.params?.routeId ?? NO_ROUTE_ID;
  const { record, status, retry } = useRecord(useStores().routes, routeId);
  const [isDeleted, setIsDeleted] = useState(false);

  // An effect runs after the planner has unmounted, so its unsaved-changes guard does not ask.
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  if (routeId !== NO_ROUTE_ID && !record) {
    return (
      <Screen title={t('planner.title')} isScrollable={false}>
        <RecordPlaceholder status={status} onRetry={retry} />
      </Screen>
    );
  }
  return (
    <RoutePlanner
      savedRoute={record}
      initialRoute={route.params?.initialRoute ?? null}
      onSaved={id => navigation.setParams({ routeId: id })}
      onDeleted={() => setIsDeleted(true)}
    />
  );
}
