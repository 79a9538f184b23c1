import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface InfoRowProps {
  icon: IconName;
  title: string;
  description: string;
  /** Shown under the description. */
  children?: ReactNode;
}

/** A read-only row of a `RowGroup`. A screen reader reads it as one. */
export function InfoRow({ icon, title, description, children }: InfoRowProps) {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} />
      <View style={styles.texts}>
        <AppText variant="medium">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
        {children && <View style={styles.extra}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },
  extra: { alignItems: 'flex-start', marginTop: 4 },
});
