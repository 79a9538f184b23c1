import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { type Focusable, TextBox } from '../../components/form/TextBox';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import { SheetFrame, SheetPortal } from '../../components/Sheet';
import { type DraftPoint, upsertPoint } from '../../domain/routePoints';
import { addRecentPlace } from '../../domain/routeRules';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH, type Place } from '../../domain/routingApi';
import { useServices, useStores } from '../../hooks/appContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSingleton } from '../../hooks/useRecords';
import { getPinLabels } from '../../services/map/pins';
import { WaypointPin } from '../../services/map/WaypointPin';
import { getPointName } from './getPointName';
import { PlaceOptions, PlaceSuggestions } from './PlaceSuggestions';

interface PlaceSearchProps {
  points: DraftPoint[];
  /** One of `points`, or a new point, which joins them once it has a text. */
  initialPoint: DraftPoint;
  onChange(points: DraftPoint[]): void;
  onClose(): void;
}

/** The recently used places that are not in the route already. */
function RecentPlaces({ points, onPick }: { points: DraftPoint[]; onPick(place: Place): void }) {
  const { t } = useTranslation();
  const { recentPlaces } = useSingleton(useStores().preferences);
  const places = recentPlaces.filter(({ label }) =>
    points.every(point => point.place?.label !== label),
  );

  return places.length === 0 ? (
    <AppText variant="note" color="textMuted">
      {t('placeSearch.hint', { length: MIN_QUERY_LENGTH })}
    </AppText>
  ) : (
    <View>
      <SectionTitle title={t('placeSearch.recent')} />
      <PlaceOptions places={places} icon="history" onPick={onPick} />
    </View>
  );
}

function PlaceSearch({ points, initialPoint, onChange, onClose }: PlaceSearchProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { preferences } = useStores();
  const isOnline = useIsOnline();
  const inputRef = useRef<Focusable>(null);
  const [point, setPoint] = useState(initialPoint);
  const [text, setText] = useState(initialPoint.text);
  const query = text.trim();
  const hasNewText = query !== '' && query !== point.place?.label;

  const pointsWithCurrent = upsertPoint(points, point);
  const pinLabel = getPinLabels(pointsWithCurrent)[pointsWithCurrent.indexOf(point)] ?? '';

  function clearText() {
    setText('');
    inputRef.current?.focus();
  }

  /** Moves on to the next empty point with the keyboard still open, or closes if there is none. */
  function pickPlace(place: Place) {
    haptics.play('selection');
    // The recent places are only a shortcut, so a failed write is not reported.
    preferences
      .update(({ recentPlaces }) => ({ recentPlaces: addRecentPlace(recentPlaces, place) }))
      .catch(() => {});
    const nextPoints = upsertPoint(points, { ...point, text: place.label, place });
    const emptyPoint = nextPoints.find(other => other.text === '');
    onChange(nextPoints);
    if (emptyPoint) {
      setPoint(emptyPoint);
      clearText();
    } else {
      onClose();
    }
  }

  function keepTextAndClose() {
    if (hasNewText) {
      onChange(upsertPoint(points, { ...point, text: query, place: null }));
    }
    onClose();
  }

  return (
    <SheetFrame title={getPointName(points, point, t)} isFullHeight onDismiss={keepTextAndClose}>
      <TextBox
        ref={inputRef}
        aria-label={t('placeSearch.label')}
        placeholder={t('placeSearch.label')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        leading={<WaypointPin kind={point.kind} label={pinLabel} />}
        trailing={
          text !== '' && (
            <View style={styles.clearButton}>
              <IconButton icon="close-circle" label={t('placeSearch.clear')} onPress={clearText} />
            </View>
          )
        }
      />
      {!isOnline && <Notice tone="warning" icon="wifi-off" message={t('placeSearch.offline')} />}
      {isOnline && hasNewText && query.length >= MIN_QUERY_LENGTH ? (
        <PlaceSuggestions query={query} onPick={pickPlace} />
      ) : (
        <RecentPlaces points={points} onPick={pickPlace} />
      )}
    </SheetFrame>
  );
}

/** Fills in one point, then any other that is still empty. */
export function PlaceSearchSheet(props: PlaceSearchProps) {
  return (
    <SheetPortal>
      <PlaceSearch {...props} />
    </SheetPortal>
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -12, marginLeft: -8 } });
