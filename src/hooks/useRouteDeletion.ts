import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from './appContext';
import { useDeletion } from './useDeletion';

/** Returns a function that asks, deletes a saved route, and resolves with whether it is gone. */
export function useRouteDeletion() {
  const { t } = useTranslation();
  const { routes } = useStores();
  const requestDeletion = useDeletion();

  return useCallback(
    (id: string) =>
      requestDeletion(
        {
          title: t('routes.deleteTitle'),
          message: t('routes.deleteMessage', { name: routes.findRecord(id)?.name }),
          successMessage: t('routes.deleted'),
        },
        () => routes.remove(id),
      ),
    [requestDeletion, routes, t],
  );
}
