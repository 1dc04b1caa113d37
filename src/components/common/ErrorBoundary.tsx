import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { Component, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles } from '../../theme';
import { EmptyState } from '../ui';
import { useAnnouncement } from '../ui/useAnnouncement';
import { Page } from './Screen';
import { useWording } from './useWording';

function Recovery({ onRetry }: { onRetry(): void }) {
  const { t } = useWording();
  useAnnouncement(t('common.crashTitle'));
  return (
    <SafeAreaView style={useStyles().page}>
      <Page>
        <EmptyState
          glyph={faTriangleExclamation}
          title={t('common.crashTitle')}
          text={t('common.crashText')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </Page>
    </SafeAreaView>
  );
}

/**
 * Stands in for children that threw while drawing, and mounts them afresh when asked. The rider's things are in
 * stores outside React, so they outlive that.
 */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  render() {
    if (this.state.failed) return <Recovery onRetry={() => this.setState({ failed: false })} />;
    return this.props.children;
  }
}

const useStyles = themedStyles(colours => ({ page: { flex: 1, backgroundColor: colours.page } }));
