import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

interface ColumnsProps {
  /** The least width of a column, at the default text size. */
  minWidth?: number;
  children: ReactNode;
}

/** Equal columns, which stack on a narrow screen and under large text. */
export function Columns({ minWidth = 140, children }: ColumnsProps) {
  const { fontScale } = useWindowDimensions();
  const columnStyle = [styles.column, { flexBasis: minWidth * fontScale }];
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={columnStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  column: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
