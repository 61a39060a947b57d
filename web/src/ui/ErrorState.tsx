import { FaExclamationTriangle } from "react-icons/fa";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  return (
    <EmptyState icon={FaExclamationTriangle} title={title} message={message} isError>
      <Button variant="outline" onClick={() => onRetry()}>
        Try again
      </Button>
    </EmptyState>
  );
}
