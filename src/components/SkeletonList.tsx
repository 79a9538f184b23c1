import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CONTROL_RADIUS, createStylesHook, PAGE_PADDING } from '../theme/theme';
import { Card } from './Card';
import { layoutStyles } from './layoutStyles';

const ROW_KEYS = [1, 2, 3, 4];

export function SkeletonList() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {ROW_KEYS.map(key => (
        <Card key={key} style={layoutStyles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  list: { padding: PAGE_PADDING, gap: 10 },
  tile: { width: 42, height: 42, borderRadius: CONTROL_RADIUS, backgroundColor: colors.subtle },
  lines: { flex: 1, gap: 8 },
  line: { height: 12, width: '75%', borderRadius: 6, backgroundColor: colors.subtle },
  shortLine: { width: '45%' },
}));
