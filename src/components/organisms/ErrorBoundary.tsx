import {Component, type PropsWithChildren, type ReactNode} from 'react';

type ErrorBoundaryProps = PropsWithChildren<{renderFallback: (retry: () => void) => ReactNode}>;

export class ErrorBoundary extends Component<ErrorBoundaryProps, {hasError: boolean}> {
  override state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  override render() {
    if (this.state.hasError) {
      return this.props.renderFallback(() => this.setState({hasError: false}));
    }
    return this.props.children;
  }
}
