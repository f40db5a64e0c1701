import { Alert, Platform, type AlertButton } from "react-native";

export interface DialogAction<Value> {
  label: string;
  value: Value;
  isDestructive?: boolean;
}

export interface DialogRequest<Value> {
  title: string;
  message: string;
  /** Main action first. Cancel is added, and Android shows at most three buttons. */
  actions: [DialogAction<Value>] | [DialogAction<Value>, DialogAction<Value>];
}

/**
 * Resolves to the value of the chosen action, or to `null` on cancel. Android drops an alert that
 * is requested while the app is paused, so the promise may never settle: hold no lock across it.
 */
export type ShowDialog = <const Value>(request: DialogRequest<Value>) => Promise<Value | null>;

export function showNativeDialog<Value>({
  title,
  message,
  actions,
}: DialogRequest<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const cancelDialog = (): void => resolve(null);
    const buttons = actions.map(({ label, value, isDestructive }): AlertButton => ({
      text: label,
      style: isDestructive ? "destructive" : "default",
      onPress: () => resolve(value),
    }));
    buttons.push({ text: "Cancel", style: "cancel", onPress: cancelDialog });
    if (Platform.OS === "android") {
      // Android ignores `style` and makes the last button the positive one.
      buttons.reverse();
    }
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: cancelDialog });
  });
}
