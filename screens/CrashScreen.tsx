import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";

import { Button } from "@/components/ui/Button";
import { ErrorLayout } from "@/components/ui/ErrorLayout";

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ErrorLayout
      title="Something went wrong"
      message="That screen could not be shown. Your sessions and results have not been changed."
    >
      <Button icon="home" label="Back to Home" onPress={() => resetErrorBoundary()} />
    </ErrorLayout>
  );
}
