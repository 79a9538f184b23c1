import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { type DraftPoint, movePoint } from '../../domain/routePoints';
import { useServices } from '../../hooks/appContext';
import { getPinLabels } from '../../services/map/pins';
import { getPointName } from './getPointName';
import { PointRow } from './PointRow';

const DRAG_ACTIVATION_DELAY_MS = 120;

const getPointKey = (point: DraftPoint) => String(point.id);

interface MoveSheetProps {
  points: DraftPoint[];
  point: DraftPoint;
  onChange(points: DraftPoint[]): void;
  onDismiss(): void;
}

/** Reorders without a drag, for screen readers and for anyone who taps the handle. */
function MoveSheet({ points, point, onChange, onDismiss }: MoveSheetProps) {
  const { t } = useTranslation();
  const index = points.indexOf(point);

  function moveToIndex(toIndex: number) {
    onDismiss();
    onChange(movePoint(points, index, toIndex));
  }

  return (
    <Sheet title={point.text || getPointName(points, point, t)} onDismiss={onDismiss}>
      <View>
        {index > 0 && (
          <OptionRow
            icon="arrow-up"
            label={t('planner.moveUp')}
            onPress={() => moveToIndex(index - 1)}
          />
        )}
        {index < points.length - 1 && (
          <OptionRow
            icon="arrow-down"
            label={t('planner.moveDown')}
            onPress={() => moveToIndex(index + 1)}
          />
        )}
      </View>
      <AppText variant="caption" color="textMuted">
        {t('planner.dragHint')}
      </AppText>
    </Sheet>
  );
}

interface PointListProps {
  points: DraftPoint[];
  /** The scroll view that follows a row dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onChange(points: DraftPoint[]): void;
  onSearch(point: DraftPoint): void;
}

/** Memoized, because the grid renders every row again whenever it renders. */
export const PointList = memo(({ points, scrollRef, onChange, onSearch }: PointListProps) => {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const { haptics } = useServices();
  const [movedPointId, setMovedPointId] = useState<number | null>(null);
  const movedPoint = points.find(point => point.id === movedPointId);
  const pinLabels = getPinLabels(points);
  const isReorderingRef = useRef(false);

  function handleOrderChange() {
    isReorderingRef.current = true;
    haptics.play('selection');
  }

  /** The release that ends a drag can also be reported as a press of the handle. */
  function openMoveSheet(point: DraftPoint) {
    if (!isReorderingRef.current) {
      setMovedPointId(point.id);
    }
  }

  /** A slow tap starts a drag, which cancels the handle's press, so it counts as that press. */
  function finishDrag(fromIndex: number, toIndex: number) {
    const point = points[fromIndex];
    if (point && fromIndex === toIndex) {
      openMoveSheet(point);
    } else {
      onChange(movePoint(points, fromIndex, toIndex));
    }
  }

  return (
    <View style={[cardStyles.surface, styles.card]}>
      <Sortable.Grid
        data={points}
        keyExtractor={getPointKey}
        customHandle
        scrollableRef={scrollRef}
        overDrag="vertical"
        activeItemScale={1.02}
        enableActiveItemSnap={false}
        dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
        onOrderChange={handleOrderChange}
        onActiveItemDropped={() => {
          isReorderingRef.current = false;
        }}
        onDragEnd={({ fromIndex, toIndex }) => finishDrag(fromIndex, toIndex)}
        renderItem={({ item: point, index }) => (
          <PointRow
            point={point}
            name={getPointName(points, point, t)}
            pinLabel={pinLabels[index] ?? ''}
            onSearch={() => onSearch(point)}
            onMove={() => openMoveSheet(point)}
            onRemove={() => onChange(points.filter(({ id }) => id !== point.id))}
          />
        )}
      />
      {movedPoint && (
        <MoveSheet
          points={points}
          point={movedPoint}
          onChange={onChange}
          onDismiss={() => setMovedPointId(null)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ card: { overflow: 'hidden' } });
