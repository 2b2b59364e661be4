import { Component } from 'react';

import CrashScreen from './CrashScreen';

/**
 * Shows `CrashScreen` when rendering `children` throws, and passes the error to `onError`.
 * It needs the theme, safe-area and keyboard providers above it.
 */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError?.(error);
  }

  render() {
    if (this.state.hasError) return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
    return this.props.children;
  }
}
