import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet } from '../../components/PickerSheet';
import { RowGroup } from '../../components/RowGroup';
import { APP_VERSION } from '../../config/appVersion';
import { type Language, LANGUAGES } from '../../domain/settings';
import { useStores } from '../../hooks/appContext';
import { useSingleton } from '../../hooks/useRecords';
import { useTask } from '../../hooks/useTask';
import { SettingsRow } from './SettingsRow';

/** Each in its own language, so that a user can find theirs from any other. */
const LANGUAGE_NAMES: Record<Language, string> = { 'pt-BR': 'Português', en: 'English' };

export function GeneralGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { issuer, preferences } = useStores();
  const { runTask } = useTask();
  const issuerName = useSingleton(issuer).name;
  const { language } = useSingleton(preferences);
  const [isPickingLanguage, setIsPickingLanguage] = useState(false);
  const getLanguageName = (value: Language | null) =>
    value ? LANGUAGE_NAMES[value] : t('settings.language.device');

  return (
    <>
      <RowGroup title={t('settings.sections.general')}>
        <SettingsRow
          icon="card-account-details"
          title={t('settings.issuer')}
          value={issuerName || t('settings.issuerMissing')}
          onPress={() => navigation.navigate('Issuer')}
        />
        <SettingsRow
          icon="translate"
          title={t('settings.language.title')}
          value={getLanguageName(language)}
          onPress={() => setIsPickingLanguage(true)}
        />
        <SettingsRow
          icon="content-save"
          title={t('backup.title')}
          onPress={() => navigation.navigate('Backup')}
        />
        <SettingsRow
          icon="information"
          title={t('about.title')}
          value={APP_VERSION}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      {isPickingLanguage && (
        <PickerSheet
          title={t('settings.language.title')}
          options={[null, ...LANGUAGES].map(value => ({ value, label: getLanguageName(value) }))}
          selectedValue={language}
          onSelect={value => runTask(() => preferences.update({ language: value }))}
          onDismiss={() => setIsPickingLanguage(false)}
        />
      )}
    </>
  );
}
