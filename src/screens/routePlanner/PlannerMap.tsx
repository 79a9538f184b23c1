import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { IconButton } from '../../components/IconButton';
import { layoutStyles } from '../../components/layoutStyles';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SheetPortal } from '../../components/Sheet';
import { useServices } from '../../hooks/appContext';
import type { RouteMapProps } from '../../services/types';
import { createStylesHook, MIN_TARGET_SIZE, useAppTheme } from '../../theme/theme';

/** How far the rounded content below covers the map. */
export const MAP_OVERLAP = 16;
const MAP_SHARE_OF_WINDOW = 0.33;
const MAX_MAP_HEIGHT = 300;

type PlannerMapProps = Pick<RouteMapProps, 'points' | 'polyline'>;

/** A still map, so that a swipe over it scrolls the page. A tap opens it to pan and zoom. */
export function PlannerMap({ points, polyline }: PlannerMapProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { RouteMap } = useServices();
  const colorScheme = useAppTheme().dark ? 'dark' : 'light';
  const height = Math.min(MAX_MAP_HEIGHT, useWindowDimensions().height * MAP_SHARE_OF_WINDOW);
  const [isExpanded, setIsExpanded] = useState(false);
  const expandMap = () => setIsExpanded(true);
  const collapseMap = () => setIsExpanded(false);
  const mapProps = {
    points,
    polyline,
    colorScheme,
    accessibilityLabel: t('planner.map'),
    style: layoutStyles.fill,
  } as const;

  return (
    <View style={{ height }}>
      <RouteMap {...mapProps} isInteractive={false} />
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={expandMap}
      />
      <View style={styles.expandButton}>
        <IconButton
          icon="arrow-expand"
          label={t('planner.expandMap')}
          color="textSecondary"
          onPress={expandMap}
        />
      </View>
      {isExpanded && (
        <SheetPortal>
          <Modal
            visible
            onDismiss={collapseMap}
            overlayAccessibilityLabel={t('actions.dismiss')}
            style={styles.modal}
            contentContainerStyle={layoutStyles.fill}
          >
            <View role="dialog" aria-modal aria-label={t('planner.map')} style={layoutStyles.fill}>
              <ScreenHeader title={t('planner.map')} onBack={collapseMap} />
              <RouteMap {...mapProps} isInteractive />
            </View>
          </Modal>
        </SheetPortal>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  expandButton: {
    position: 'absolute',
    right: 8,
    bottom: MAP_OVERLAP + 8,
    borderRadius: MIN_TARGET_SIZE,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  modal: { marginTop: 0, marginBottom: 0 },
}));
