import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/theme';
import { AppText } from './AppText';
import { useCardStyles } from './Card';
import { SectionTitle } from './SectionTitle';

interface RowGroupProps {
  title: string;
  /** A line under the card. */
  note?: string;
  children: ReactNode;
}

/** A titled card with a divider between its children. */
export function RowGroup({ title, note, children }: RowGroupProps) {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      <SectionTitle title={title} />
      <View style={[cardStyles.surface, styles.card]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
      {note && (
        <AppText variant="caption" color="textMuted" style={styles.note}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  group: { gap: 6, marginBottom: 4 },
  card: { overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: 14, backgroundColor: colors.border },
  note: { marginHorizontal: 4 },
}));
