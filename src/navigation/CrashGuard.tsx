import { Component, type ReactNode } from 'react';
import { RecoveryScreen } from '../screens/Recovery/RecoveryScreen';

interface CrashState {
  crash: { error: unknown } | null;
}

/** Keeps a screen that fails to draw from closing the app, whose services may still be saving. */
export class CrashGuard extends Component<{ children: ReactNode }, CrashState> {
  state: CrashState = { crash: null };

  static getDerivedStateFromError(error: unknown): CrashState {
    return { crash: { error } };
  }

  render(): ReactNode {
    const { crash } = this.state;
    return crash ? (
      <RecoveryScreen
        title="That screen didn’t open"
        error={crash.error}
        onRetry={() => this.setState({ crash: null })}
      />
    ) : (
      this.props.children
    );
  }
}
