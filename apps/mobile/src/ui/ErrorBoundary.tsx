import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface Props {
  children: ReactNode;
  /** Runs before the children mount again. */
  onReset?: () => void;
}

export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  reset = () => {
    this.props.onReset?.();
    this.setState({ failed: false });
  };

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Your drafts and unsent messages are still on this device."
          action={{ label: 'Start again', onPress: this.reset }}
        />
      </Screen>
    );
  }
}
