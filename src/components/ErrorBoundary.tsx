import { Component, type ReactNode } from "react";

import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

interface ErrorBoundaryProps {
  children: ReactNode;
  onError(error: unknown): void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          pose="worried"
          title="Un problème est survenu"
          message="Cet écran n’a pas pu s’afficher. Vos réponses sont conservées."
          action={{
            label: "Revenir à l’accueil",
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
