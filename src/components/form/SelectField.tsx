import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldTexts, useFieldStyles } from './FieldFrame';

interface SelectFieldProps extends FieldTexts {
  value: string;
  /** Secondary text at the end of the box. */
  detail?: string;
  icon?: IconName;
  onPress(): void;
}

/** Shows the current choice and opens its picker. */
export function SelectField({ value, detail, icon, onPress, ...texts }: SelectFieldProps) {
  const fieldStyles = useFieldStyles();
  return (
    <FieldFrame {...texts}>
      <Touchable
        aria-label={`${texts.label}: ${value}`}
        onPress={onPress}
        style={[fieldStyles.box, !!texts.error && fieldStyles.invalidBox]}
        contentStyle={fieldStyles.boxContent}
      >
        {icon && <Icon name={icon} />}
        <AppText style={styles.value}>{value}</AppText>
        {detail && (
          <AppText variant="note" color="textMuted" maxFontSizeMultiplier={1.3}>
            {detail}
          </AppText>
        )}
        <Icon name="chevron-down" color="textMuted" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, fontSize: 17, lineHeight: 22, paddingVertical: 8 },
});
