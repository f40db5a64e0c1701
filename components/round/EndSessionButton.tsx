import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { useEndSessionDialog } from "@/hooks/useEndSessionDialog";
import type { RootNavigation } from "@/navigation/routes";

export function EndSessionButton(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const confirmEndSession = useEndSessionDialog();

  async function handlePress(): Promise<void> {
    if (await confirmEndSession("End this session?")) {
      navigation.popTo("Home");
    }
  }

  return <Button variant="text" label="End session" onPress={handlePress} />;
}
