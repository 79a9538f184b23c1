import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { LoadStatus } from '../hooks/useLoadStatus';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { SkeletonList } from './SkeletonList';

export function ReadFailure({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      tone="danger"
      icon="alert-circle-outline"
      title={t('startup.readFailed.title')}
      message={t('startup.readFailed.message')}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

/** What a screen shows while `useRecord` has no record: loading, failed, or deleted. */
export function RecordPlaceholder({ status, onRetry }: { status: LoadStatus; onRetry(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (status === 'loading') {
    return <SkeletonList />;
  }
  if (status === 'failed') {
    return <ReadFailure onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon="delete-empty-outline"
      title={t('storage.deletedTitle')}
      message={t('storage.deletedMessage')}
      action={{ label: t('actions.back'), onPress: navigation.goBack }}
    />
  );
}

export function UnreadableRecordsNotice({ count }: { count: number }) {
  const { t } = useTranslation();
  return count > 0 && <Notice tone="warning" message={t('storage.unreadable', { count })} />;
}
