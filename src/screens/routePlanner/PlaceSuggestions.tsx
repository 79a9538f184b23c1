import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { Notice } from '../../components/Notice';
import { OptionRow } from '../../components/OptionRow';
import type { Place } from '../../domain/routingApi';
import { useColors } from '../../theme/theme';
import { usePlaceSearch } from './usePlaceSearch';

interface PlaceOptionsProps {
  places: Place[];
  icon: IconName;
  onPick(place: Place): void;
}

export function PlaceOptions({ places, icon, onPick }: PlaceOptionsProps) {
  return places.map((place, index) => (
    <OptionRow
      key={`${index}:${place.label}`}
      icon={icon}
      label={place.label}
      onPress={() => onPick(place)}
    />
  ));
}

export function PlaceSuggestions({ query, onPick }: { query: string; onPick(place: Place): void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { places, isSearching, hasFailed, retry } = usePlaceSearch(query);

  if (!isSearching && hasFailed) {
    return (
      <Notice
        tone="danger"
        title={t('placeSearch.failedTitle')}
        message={t('placeSearch.failedMessage')}
        action={{ label: t('actions.retry'), onPress: retry }}
      />
    );
  }
  if (!isSearching && places.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon="map-search-outline"
        title={t('placeSearch.noMatchTitle')}
        message={t('placeSearch.noMatchMessage')}
      />
    );
  }
  return (
    <View>
      <PlaceOptions places={places} icon="map-marker-outline" onPick={onPick} />
      {isSearching && (
        <View style={[layoutStyles.row, styles.progress]}>
          <View aria-hidden>
            <ActivityIndicator size={22} color={colors.onTonal} />
          </View>
          <AppText color="textMuted">{t('placeSearch.searching')}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ progress: { paddingHorizontal: 3, paddingVertical: 14 } });
