import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { queryClient } from '@/services/query-client';
import { Button } from './Button';
import { Screen } from './Screen';
import { EmptyState } from './states';

/** Keeps a fault in one screen from blanking the whole app. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  private readonly retry = () => {
    // The cause may be a result saved by an older version of the app.
    queryClient.removeQueries({ type: 'inactive' });
    this.setState({ hasCrashed: false });
  };

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen>
        <EmptyState icon="error-outline" tone="danger" title={t('common.error.crashTitle')}>
          <Button compact kind="outline" label={t('common.retry')} onPress={this.retry} />
        </EmptyState>
      </Screen>
    );
  }
}
