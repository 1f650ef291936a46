import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { useI18n } from '@/hooks/useI18n';

import { ErrorState } from './ErrorState';
import { Page } from './Page';

interface State {
  crashed: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <Crash onRetry={() => this.setState({ crashed: false })} />;
  }
}

function Crash({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useI18n();
  return (
    <Page>
      <ErrorState
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        onRetry={onRetry}
      />
    </Page>
  );
}
