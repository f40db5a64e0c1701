import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** Goes back once `shouldClose` is true, such as when the screen's subject has been removed. */
export function useCloseScreenWhen(shouldClose: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (shouldClose && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [shouldClose, navigation]);
}
