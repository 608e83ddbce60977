import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { ScrollScreen } from './ScrollScreen';

interface ErrorBoundaryProps {
  onError: () => void;
  /** Runs before the children are mounted again. */
  onRestart: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  restartChildren = () => {
    this.props.onRestart();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashNotice onRestart={this.restartChildren} />;
  }
}

function CrashNotice({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  useAnnouncement(t('crash.title'));
  return (
    <ScrollScreen contentClassName="justify-center">
      <EmptyState
        icon="bandage"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{
          variant: 'primary',
          icon: 'refresh',
          label: t('crash.restart'),
          onPress: onRestart,
        }}
      />
    </ScrollScreen>
  );
}
