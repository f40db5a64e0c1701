import { useState, type ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ErrorLayout } from "@/components/ui/ErrorLayout";

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  return (
    <ErrorLayout
      title="Something went wrong"
      message="That screen could not be shown. Your sessions and results have not been changed."
    >
      <Button icon="home" label="Back to Home" onPress={() => resetErrorBoundary()} />
      {isErrorVisible ? (
        <Card>
          <AppText selectable variant="label" tone="error">
            {String(error)}
          </AppText>
          <AppText selectable variant="caption" tone="neutral">
            {error instanceof Error && error.stack}
          </AppText>
        </Card>
      ) : (
        <Button variant="text" label="Show the error" onPress={() => setIsErrorVisible(true)} />
      )}
    </ErrorLayout>
  );
}
