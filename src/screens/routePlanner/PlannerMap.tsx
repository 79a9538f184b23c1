import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SheetPortal } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../hooks/appContext';
import type { RouteMapProps } from '../../services/types';
import { createStylesHook, useAppTheme } from '../../theme/theme';

/** How far the rounded content below covers the map, short of hiding a pin's town name. */
export const MAP_OVERLAP = 10;
const MAP_ASPECT_RATIO = 1.45;
const MAX_MAP_HEIGHT = 300;

type PlannerMapProps = Pick<RouteMapProps, 'points' | 'polyline'>;

/** A still map, so that a swipe over it scrolls the page. A tap opens it to pan and zoom. */
export function PlannerMap({ points, polyline }: PlannerMapProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { RouteMap } = useServices();
  const colorScheme = useAppTheme().dark ? 'dark' : 'light';
  const height = Math.min(MAX_MAP_HEIGHT, useWindowDimensions().width / MAP_ASPECT_RATIO);
  const [isExpanded, setIsExpanded] = useState(false);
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
      <Touchable
        aria-label={t('planner.expandMap')}
        onPress={() => setIsExpanded(true)}
        style={StyleSheet.absoluteFill}
        contentStyle={styles.expandIcon}
      >
        <Icon name="arrow-expand" color="textSecondary" size={16} />
      </Touchable>
      {isExpanded && (
        <SheetPortal>
          <Modal
            visible
            onDismiss={collapseMap}
            overlayAccessibilityLabel={t('actions.dismiss')}
            style={styles.modal}
            contentContainerStyle={layoutStyles.fullHeight}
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
  expandIcon: {
    position: 'absolute',
    right: 6,
    bottom: MAP_OVERLAP + 6,
    padding: 5,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  modal: { marginTop: 0, marginBottom: 0 },
}));
