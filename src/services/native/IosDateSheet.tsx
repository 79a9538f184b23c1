import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { Button, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DARK_COLORS, LIGHT_COLORS } from '../../theme/colors';
import type { DatePickerProps } from '../types';
import { formatPickerDate, parsePickerDate } from './pickerDate';

const SHEET_PADDING = 16;

/** iOS has a calendar view but no dialog, so a bottom sheet supplies the two actions. */
export function IosDateSheet({
  date,
  languageTag,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss,
}: DatePickerProps) {
  const [selectedDate, setSelectedDate] = useState(() => parsePickerDate(date));
  const isDark = useTheme().dark;
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SHEET_PADDING);

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={[styles.screen, { backgroundColor: colors.backdrop }]}>
        <Pressable
          testID="date-sheet-backdrop"
          accessible={false}
          style={StyleSheet.absoluteFill}
          onPress={onDismiss}
        />
        <View
          style={[styles.sheet, { backgroundColor: colors.card, paddingBottom }]}
          onAccessibilityEscape={onDismiss}
        >
          <DateTimePicker
            mode="date"
            display="inline"
            value={selectedDate}
            locale={languageTag}
            accentColor={colors.onTonal}
            themeVariant={isDark ? 'dark' : 'light'}
            style={styles.calendar}
            onValueChange={(_event, value) => setSelectedDate(value)}
          />
          <View style={[styles.actions, { borderTopColor: colors.border }]}>
            <Button
              mode="contained"
              buttonColor={colors.tonal}
              textColor={colors.onTonal}
              style={styles.button}
              contentStyle={styles.buttonContent}
              onPress={onDismiss}
            >
              {cancelLabel}
            </Button>
            <Button
              mode="contained"
              buttonColor={colors.primary}
              textColor={colors.onPrimary}
              style={styles.button}
              contentStyle={styles.buttonContent}
              onPress={() => onConfirm(formatPickerDate(selectedDate))}
            >
              {confirmLabel}
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
  // No horizontal padding: the calendar needs the full width of a 320 pt screen.
  sheet: { borderTopLeftRadius: 24, borderTopRightRadius: 24, paddingTop: 8 },
  calendar: { alignSelf: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 12,
    paddingHorizontal: SHEET_PADDING,
    paddingTop: SHEET_PADDING,
    borderTopWidth: 1,
  },
  button: { flexGrow: 1, borderRadius: 12 },
  buttonContent: { minHeight: 48 },
});
