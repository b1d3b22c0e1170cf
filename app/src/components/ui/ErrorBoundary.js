import { Component } from "react";
import Button from "./Button";
import EmptyState from "./EmptyState";

export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon="construct-outline"
        title="Something went wrong"
        message="Your work is saved on this phone."
      >
        <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
      </EmptyState>
    );
  }
}
