import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextBox } from './form/TextBox';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchBoxProps {
  label: string;
  query: string;
  onChange(query: string): void;
}

export function SearchBox({ label, query, onChange }: SearchBoxProps) {
  const { t } = useTranslation();
  return (
    <TextBox
      aria-label={label}
      placeholder={label}
      value={query}
      onChangeText={onChange}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" color="textMuted" />}
      trailing={
        query !== '' && (
          <View style={styles.clear}>
            <IconButton
              icon="close"
              label={t('calculations.clearSearch')}
              onPress={() => onChange('')}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -12 } });
