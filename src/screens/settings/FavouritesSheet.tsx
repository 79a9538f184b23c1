import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { MODALITIES, type Modality } from '../../domain/freightTable';
import { useServices, useStores } from '../../hooks/appContext';
import { useFeedback } from '../../hooks/useFeedback';
import { useSettings } from '../../hooks/useRecords';

function toggleModality(favourites: Modality[], toggled: Modality): Modality[] {
  return MODALITIES.filter(modality => favourites.includes(modality) !== (modality === toggled));
}

/** Saves each tap at once. The store queues the updates, so quick taps are all kept. */
export function FavouritesSheet({ onDismiss }: { onDismiss(): void }) {
  const { t } = useTranslation();
  const { settings } = useStores();
  const { haptics } = useServices();
  const { showError } = useFeedback();
  const { favouriteModalities } = useSettings();

  function toggleFavourite(modality: Modality) {
    haptics.play('selection');
    settings
      .update(value => ({
        favouriteModalities: toggleModality(value.favouriteModalities, modality),
      }))
      .catch(() => showError(t('storage.saveFailed')));
  }

  return (
    <Sheet
      title={t('settings.favourites.title')}
      onDismiss={onDismiss}
      footer={<Button label={t('settings.favourites.done')} onPress={onDismiss} />}
    >
      <AppText variant="note" color="textMuted">
        {t('settings.favourites.hint')}
      </AppText>
      {MODALITIES.map(modality => (
        <OptionRow
          key={modality}
          role="checkbox"
          label={t(`modalities.${modality}.name`)}
          description={t(`modalities.${modality}.description`)}
          isSelected={favouriteModalities.includes(modality)}
          onPress={() => toggleFavourite(modality)}
        />
      ))}
    </Sheet>
  );
}
