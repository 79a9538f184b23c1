import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useSubmit } from '../../components/form/AppForm';
import { layoutStyles } from '../../components/layoutStyles';
import { useFloorRow, useLiveFloor } from '../../components/trip/tripValues';
import { formatMoney } from '../../domain/decimal';

/** The footer does not scroll, so its text grows only this much with the system's setting. */
const MAX_FONT_SCALE = 1.2;

function LiveFloor({ hasRow }: { hasRow: boolean }) {
  const { t } = useTranslation();
  const floor = useLiveFloor();
  const placeholder = hasRow ? 'R$\u00a0–' : t('trip.missingRowShort');
  return (
    <View accessible testID="live-floor">
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('floor.label')}
      </AppText>
      <AppText variant="headline" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {floor ? formatMoney(floor.floorValue) : placeholder}
      </AppText>
    </View>
  );
}

export function FullFooter() {
  const { t } = useTranslation();
  const submit = useSubmit();
  const hasRow = useFloorRow().lookup.status === 'found';
  return (
    <View style={[layoutStyles.row, styles.row]}>
      <LiveFloor hasRow={hasRow} />
      <Button
        label={t('full.seeResult')}
        disabled={!hasRow}
        onPress={submit}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
  button: { flexBasis: '50%', flexShrink: 1 },
});
