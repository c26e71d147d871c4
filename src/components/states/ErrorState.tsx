import type { ReactElement } from 'react';
import { accents } from '../../constants/theme';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry(): void;
  isOffline?: boolean;
}

export function ErrorState({
  title,
  message,
  onRetry,
  isOffline = false,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      accent={isOffline ? accents.warning : accents.danger}
      title={title}
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
