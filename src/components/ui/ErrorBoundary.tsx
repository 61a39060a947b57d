import { Component, type ReactNode } from "react";

import { Button } from "./Button";
import { Screen } from "./Screen";
import { StateView } from "./StateView";

/** Replaces the app with a message after a render error. Remounting reconciles the journals. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <StateView
          icon="exclamation-triangle"
          title="Sayline stopped"
          message="Something went wrong, and captions are not running. What was already captioned will be in your library."
        >
          <Button label="Open Sayline again" onPress={() => this.setState({ hasError: false })} />
        </StateView>
      </Screen>
    );
  }
}
