import { Component } from "react";
import { EmptyState, Screen } from "../layout/index.js";

/** Reports a rendering error and offers to restart the screens. The session and the cart are kept. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Your orders and your cart are safe. You can carry on from the start screen."
          action={{ label: "Carry on", onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
