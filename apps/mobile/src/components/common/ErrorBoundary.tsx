import { Component, type ReactNode } from "react";
import { EmptyPage } from "./EmptyPage";
import { Screen } from "./Screen";

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Drawn over the message, for a screen whose way out has failed with it. */
  header?: ReactNode;
}

/** Keeps a fault in one screen from closing the app. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen>
        {this.props.header}
        <EmptyPage
          icon="alert-circle"
          tone="danger"
          title="Something went wrong"
          message="This screen couldn’t be shown. What you have saved is safe."
          action={{ label: "Try again", onPress: () => this.setState({ hasFailed: false }) }}
        />
      </Screen>
    );
  }
}
