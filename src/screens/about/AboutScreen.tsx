import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import appIcon from '../../../assets/icon.png';
import { AppText } from '../../components/AppText';
import { InfoRow } from '../../components/InfoRow';
import { layoutStyles } from '../../components/layoutStyles';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { APP_VERSION } from '../../config/appVersion';

const PRIVACY_ROWS = [
  { topic: 'sent', icon: 'map-search' },
  { topic: 'kept', icon: 'cellphone-lock' },
  { topic: 'account', icon: 'map-marker-off' },
] as const;

const CREDIT_ROWS = [
  { topic: 'floor', icon: 'scale-balance' },
  { topic: 'roads', icon: 'road-variant' },
  { topic: 'places', icon: 'map-marker' },
  { topic: 'tolls', icon: 'boom-gate' },
  { topic: 'map', icon: 'map' },
  { topic: 'diesel', icon: 'gas-station' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.title')}>
      <View style={styles.identity}>
        <View aria-hidden>
          <Image source={appIcon} style={styles.icon} />
        </View>
        <AppText variant="headline" role="heading">
          {t('appName')}
        </AppText>
        <AppText color="textSecondary" style={layoutStyles.centeredText}>
          {t('about.tagline')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('about.version', { version: APP_VERSION })}
        </AppText>
      </View>
      <Notice tone="info" title={t('about.disclaimerTitle')} message={t('about.disclaimer')} />
      <RowGroup title={t('about.privacy.title')}>
        {PRIVACY_ROWS.map(({ topic, icon }) => (
          <InfoRow
            key={topic}
            icon={icon}
            title={t(`about.privacy.${topic}Title`)}
            description={t(`about.privacy.${topic}`)}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('about.credits.title')}>
        {CREDIT_ROWS.map(({ topic, icon }) => (
          <InfoRow
            key={topic}
            icon={icon}
            title={t(`about.credits.${topic}.title`)}
            description={t(`about.credits.${topic}.sources`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 2, paddingVertical: 8 },
  icon: { width: 80, height: 80, borderRadius: 18, marginBottom: 8 },
});
