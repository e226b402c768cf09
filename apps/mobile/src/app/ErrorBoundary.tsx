import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppPlatform } from '../platform/app-platform';
import { StateView } from '../ui/feedback/StateView';
import { Screen } from '../ui/layout/Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

function RecoveryScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateView
        illustration="error"
        title={t('common.crashTitle')}
        hint={t('common.crashHint')}
        action={{ label: t('common.restart'), icon: RefreshCw, onPress: onRestart }}
      />
    </Screen>
  );
}

/** Reports a render error, and offers to mount the app again. */
export class ErrorBoundary extends Component<{ platform: AppPlatform; children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.platform.errorReporter.reportError('render', error);
    this.props.platform.lifecycle.hideSplashScreen();
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
