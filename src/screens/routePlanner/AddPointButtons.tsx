import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import {
  canAddPoint,
  createViaPoint,
  type DraftPoint,
  MAX_VIA_COUNTS,
} from '../../domain/routePoints';

const BUTTONS = [
  { kind: 'stop', icon: 'map-marker-plus' },
  { kind: 'detour', icon: 'call-split' },
] as const;

interface AddPointButtonsProps {
  points: DraftPoint[];
  /** Receives an empty point that is not in `points` yet. */
  onAdd(point: DraftPoint): void;
}

export function AddPointButtons({ points, onAdd }: AddPointButtonsProps) {
  const { t } = useTranslation();
  const limitNotes = BUTTONS.filter(({ kind }) => !canAddPoint(points, kind)).map(({ kind }) =>
    t(`planner.limits.${kind}`, { limit: MAX_VIA_COUNTS[kind] }),
  );

  return (
    <>
      <ButtonRow>
        {BUTTONS.map(({ kind, icon }) => (
          <Button
            key={kind}
            variant="tonal"
            icon={icon}
            label={t(`planner.add.${kind}`)}
            disabled={!canAddPoint(points, kind)}
            onPress={() => onAdd(createViaPoint(points, kind))}
          />
        ))}
      </ButtonRow>
      <AppText variant="caption" color="textMuted" style={styles.hint}>
        {[...limitNotes, t('planner.detourHint')].join(' ')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ hint: { marginHorizontal: 4, marginTop: -4 } });
