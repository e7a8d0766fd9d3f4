import { Component, type ReactNode } from 'react';
import { LoadFailed } from '../shared/components';
import { Splash } from './Splash';

interface CrashScreenProps {
  children: ReactNode;
  onRetry(): void;
}

interface CrashScreenState {
  crash?: { error: unknown };
}

/** Stands in for the app when it cannot start or a screen throws. */
export class CrashScreen extends Component<CrashScreenProps, CrashScreenState> {
  override state: CrashScreenState = {};

  static getDerivedStateFromError(error: unknown): CrashScreenState {
    return { crash: { error } };
  }

  handleRetry = () => {
    this.props.onRetry();
    this.setState({ crash: undefined });
  };

  override render() {
    const { crash } = this.state;
    return crash ? (
      <Splash>
        <LoadFailed error={crash.error} onRetry={this.handleRetry} />
      </Splash>
    ) : (
      this.props.children
    );
  }
}
