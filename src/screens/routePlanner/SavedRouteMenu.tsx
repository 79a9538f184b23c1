import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import type { Route } from '../../domain/route';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRouteDeletion } from '../../hooks/useRouteDeletion';
import type { RoutePlan } from './useRoutePlan';

interface SavedRouteMenuProps {
  savedRoute: Route;
  plan: RoutePlan;
  onRename(): void;
  onSaveAsNew(): void;
  onRecalculate(): void;
  onDeleted(): void;
  onDismiss(): void;
}

export function SavedRouteMenu(props: SavedRouteMenuProps) {
  const { savedRoute, plan, onRename, onSaveAsNew, onRecalculate, onDeleted, onDismiss } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const requestDeletion = useRouteDeletion();

  async function deleteRoute() {
    if (await requestDeletion(savedRoute.id)) {
      onDeleted();
    }
  }

  function runAction(action: () => void) {
    onDismiss();
    action();
  }

  return (
    <Sheet title={savedRoute.name} onDismiss={onDismiss}>
      <View>
        <OptionRow
          icon="pencil-outline"
          label={t('planner.rename')}
          onPress={() => runAction(onRename)}
        />
        {plan.route && plan.hasUnsavedChanges && (
          <OptionRow
            icon="content-save-plus-outline"
            label={t('planner.saveAsNew')}
            onPress={() => runAction(onSaveAsNew)}
          />
        )}
        {plan.route && isOnline && (
          <OptionRow
            icon="refresh"
            label={t('planner.recalculate')}
            description={t('planner.computedAt', { computedAt: plan.route.computedAt })}
            onPress={() => runAction(onRecalculate)}
          />
        )}
        <OptionRow
          icon="trash-can-outline"
          label={t('planner.delete')}
          onPress={() => runAction(deleteRoute)}
        />
      </View>
    </Sheet>
  );
}
