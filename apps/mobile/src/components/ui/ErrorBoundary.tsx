import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reportCrash } from '../../services/crashReports';
import { EmptyState } from './StateView';

function Crashed({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="bug-outline"
      title={t('common.crashed.title')}
      hint={t('common.crashed.hint')}
      action={{ label: t('common.crashed.restart'), onPress: onRestart }}
    />
  );
}

/** The stores live outside React, so drawing the screens anew loses no edit. */
export class ErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <Crashed onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
