import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { CARD_RADIUS, createStylesHook } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface DeletableRowProps {
  /** Identifies the record, because the list recycles rows. */
  id: string;
  /** The delete button's accessible name, which includes the record's name. */
  deleteLabel: string;
  onDelete(id: string): void;
  children: ReactNode;
}

/** A list row that reveals a delete button when swiped left. */
export function DeletableRow({ id, deleteLabel, onDelete, children }: DeletableRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isOpenRef = useRef(false);

  useEffect(() => {
    if (isOpenRef.current) {
      // reset() skips the animation; only close() releases the gesture that swallows taps.
      swipeableRef.current?.reset();
      swipeableRef.current?.close();
    }
  }, [id]);

  function requestDeletion() {
    swipeableRef.current?.close();
    onDelete(id);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableWillOpen={() => (isOpenRef.current = true)}
      onSwipeableClose={() => (isOpenRef.current = false)}
      renderRightActions={() => (
        <Touchable
          aria-label={deleteLabel}
          onPress={requestDeletion}
          // Without it VoiceOver sends a real tap, which lands on the row that covers this button.
          onAccessibilityTap={requestDeletion}
          style={styles.action}
          contentStyle={styles.actionContent}
        >
          <Icon name="trash-can-outline" color="danger" />
          <AppText variant="label" color="danger" maxFontSizeMultiplier={1.3}>
            {t('actions.delete')}
          </AppText>
        </Touchable>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStylesHook(colors => ({
  action: {
    width: 88,
    marginLeft: 8,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.dangerTint,
  },
  actionContent: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
