import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChoiceChips } from '../../components/form/ChoiceChips';
import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import type { CalculationKind } from '../../domain/calculation';
import { createStylesHook, PAGE_PADDING } from '../../theme/theme';

const DOCUMENT_KINDS = ['report', 'quote'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

const AUDIENCE_ICONS = {
  full: 'lock-outline',
  quick: 'file-check-outline',
  quote: 'account-outline',
} as const;

interface DocumentSwitcherProps {
  value: DocumentKind;
  onChange(value: DocumentKind): void;
  calculationKind: CalculationKind;
  /** Notices about the chosen document. */
  children: ReactNode;
}

/** Chooses the document and says who it is for. It scrolls rather than push the page off screen. */
export function DocumentSwitcher(props: DocumentSwitcherProps) {
  const { value, onChange, calculationKind, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const audience = value === 'quote' ? 'quote' : calculationKind;
  const options = DOCUMENT_KINDS.map(kind => ({
    value: kind,
    label: t(`pdfPreview.kinds.${kind}`),
  }));

  return (
    <ScrollView style={styles.switcher} contentContainerStyle={styles.content}>
      <ChoiceChips
        label={t('pdfPreview.document')}
        options={options}
        value={value}
        onChange={onChange}
      />
      <View style={[layoutStyles.row, styles.audience]}>
        <Icon name={AUDIENCE_ICONS[audience]} size={18} />
        <AppText variant="caption" color="textSecondary" style={layoutStyles.fill}>
          {t(`pdfPreview.audiences.${audience}`)}
        </AppText>
      </View>
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  switcher: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '70%',
    backgroundColor: colors.card,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  content: { paddingHorizontal: PAGE_PADDING, paddingVertical: 10, gap: 10 },
  audience: { gap: 6 },
}));
