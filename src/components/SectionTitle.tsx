import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }) {
  return (
    <AppText variant="label" color="textMuted" role="heading" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { marginHorizontal: 4 } });
