import { StyleSheet, View } from 'react-native';
import { type DecimalSource, formatAmount } from '../domain/decimal';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';

/** The panel does not scroll, so its text grows only this much with the system's setting. */
const MAX_FONT_SCALE = 1.2;
const LONG_AMOUNT_LENGTH = 10;

interface AmountPanelProps {
  label: string;
  /** Null shows a dash. */
  amount: DecimalSource | null;
  summary: string;
  detail?: string;
}

/** A screen's leading number, for the header's panel. */
export function AmountPanel({ label, amount, summary, detail }: AmountPanelProps) {
  const amountText = amount === null ? '–' : formatAmount(amount);
  return (
    <View accessible testID="amount-panel">
      <AppText variant="note" color="onHeaderMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
      <AppText
        color="onHeader"
        allowFontScaling={false}
        style={[styles.amount, amountText.length > LONG_AMOUNT_LENGTH && styles.longAmount]}
      >
        {CURRENCY_SYMBOL}
        {amountText}
      </AppText>
      <View style={layoutStyles.spread}>
        <AppText
          variant="label"
          color="onHeader"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={layoutStyles.shrink}
        >
          {summary}
        </AppText>
        {detail && (
          <AppText
            variant="note"
            color="onHeaderMuted"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={layoutStyles.shrink}
          >
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { fontSize: 40, lineHeight: 48, fontWeight: '800' },
  longAmount: { fontSize: 32 },
  // A nested text's line height applies to the whole line on Android.
  currency: { lineHeight: 48 },
});

/** One element for every render, so that React skips it as the amount changes. */
const CURRENCY_SYMBOL = (
  <AppText
    variant="headline"
    color="onHeaderMuted"
    allowFontScaling={false}
    style={styles.currency}
  >
    {'R$\u00a0'}
  </AppText>
);
