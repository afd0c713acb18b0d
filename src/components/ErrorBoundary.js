import { Component } from "react";
import { RecoveryScreen } from "./RecoveryScreen";

/** Passes a render error to onError(error) and shows a screen that remounts the children. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  handleRetry = () => this.setState({ hasError: false });

  render() {
    return this.state.hasError ? (
      <RecoveryScreen onRetry={this.handleRetry} />
    ) : (
      this.props.children
    );
  }
}
