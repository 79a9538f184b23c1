import { StyleSheet } from 'react-native';

/** Flexbox arrangements that many parts use. */
export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** On iOS, Paper's Modal stretches its content for `height` but not for `flex`. */
  fullHeight: { height: '100%' },
  shrink: { flexShrink: 1 },
  centeredText: { textAlign: 'center' },
  stack: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  /** Two ends of a line, which wrap onto two lines under large text. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
