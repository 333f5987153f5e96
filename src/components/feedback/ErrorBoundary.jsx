import {Component} from 'react';

import ErrorFallback from './ErrorFallback';

/** Replaces `children` with a retry screen after they throw during rendering. */
export default class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (this.state.hasError) {
      return <ErrorFallback onRetry={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}
