import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Component, type ComponentType, type ReactNode } from 'react';
import { t } from '../i18n/i18n';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { Stack } from './Stack';

interface Props {
  onCrash(error: unknown): void;
  /** A second choice, for a crash that starting again doesn't cure. */
  lastResort?: ComponentType<{ onDone(): void }>;
  children: ReactNode;
}

/** Catches a screen that fails to draw, and offers to start again from the first tab. */
export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onCrash(error);
  }

  override render() {
    if (!this.state.crashed) {
      return this.props.children;
    }
    const { lastResort: LastResort } = this.props;
    const restart = () => this.setState({ crashed: false });
    return (
      <Screen footer={LastResort && <LastResort onDone={restart} />}>
        <Stack grow justify="center">
          <EmptyState
            icon={LifeBuoy}
            title={t('navigation.crash.title')}
            message={t('navigation.crash.message')}
            action={{
              label: t('navigation.crash.restart'),
              onPress: restart,
            }}
          />
        </Stack>
      </Screen>
    );
  }
}
