import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { layoutStyles } from '../../components/layoutStyles';
import { Touchable } from '../../components/Touchable';
import { type DraftPoint, isViaKind } from '../../domain/routePoints';
import { WaypointPin } from '../../services/map/WaypointPin';
import { createStylesHook } from '../../theme/theme';

interface PointRowProps {
  point: DraftPoint;
  name: string;
  pinLabel: string;
  onSearch(): void;
  onMove(): void;
  onRemove(): void;
}

export function PointRow({ point, name, pinLabel, onSearch, onMove, onRemove }: PointRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = point.text || t(`planner.placeholders.${point.kind}`);
  const error = point.text !== '' && !point.place ? t('planner.notPicked') : null;

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={error ? `${name}: ${text}. ${error}` : `${name}: ${text}`}
        onPress={onSearch}
        style={layoutStyles.fill}
        contentStyle={[layoutStyles.row, styles.field]}
      >
        <WaypointPin kind={point.kind} label={pinLabel} />
        <View style={layoutStyles.fill}>
          <AppText variant="caption" color="textMuted">
            {name}
          </AppText>
          <AppText variant="medium" color={point.text ? 'text' : 'onTonal'}>
            {text}
          </AppText>
          {error && (
            <AppText variant="caption" color="danger">
              {error}
            </AppText>
          )}
        </View>
      </Touchable>
      {isViaKind(point.kind) && (
        <IconButton icon="close" label={t('planner.removePoint', { name })} onPress={onRemove} />
      )}
      <Sortable.Handle>
        <IconButton
          icon="drag-horizontal-variant"
          label={t('planner.movePoint', { name })}
          onPress={onMove}
        />
      </Sortable.Handle>
      {point.kind !== 'destination' && <View style={styles.divider} />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.card },
  field: { paddingLeft: 12, paddingVertical: 9, gap: 8 },
  divider: {
    position: 'absolute',
    left: 12,
    right: 12,
    bottom: 0,
    height: 1,
    backgroundColor: colors.border,
  },
}));
