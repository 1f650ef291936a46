import { Component, type ReactElement, type ReactNode } from 'react';

import { useI18n } from '@/hooks/useI18n';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

interface Props {
  onBack?: () => void;
  children?: ReactNode;
}

interface State {
  crashed: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <Crash onBack={this.props.onBack} onRetry={() => this.setState({ crashed: false })} />;
  }
}

function Crash({ onBack, onRetry }: Props & { onRetry: () => void }): ReactElement {
  const { t } = useI18n();
  return (
    <Screen title="Rackwalk" onBack={onBack}>
      <ErrorState
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        onRetry={onRetry}
      />
    </Screen>
  );
}
