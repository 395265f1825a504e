import { Component, type ReactNode } from "react";

interface ErrorBoundaryProps {
  readonly renderFallback: (reset: () => void) => ReactNode;
  /** `hasRecovered` is true once `reset` has mounted the content anew. */
  readonly renderContent: (hasRecovered: boolean) => ReactNode;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasError: boolean; hasRecovered: boolean }
> {
  override state = { hasError: false, hasRecovered: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.renderContent(this.state.hasRecovered);
    return this.props.renderFallback(() => this.setState({ hasError: false, hasRecovered: true }));
  }
}
