import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import type { DialogRequest } from "@/services/dialog";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

interface PreviewDialogProps<Value> {
  request: DialogRequest<Value>;
  onClose: (value: Value | null) => void;
}

const CANCEL_ACTION = { label: "Cancel", value: null, isDestructive: false };

/** Stands in for `Alert.alert`, which does nothing in a browser. */
export function PreviewDialog<Value>({
  request,
  onClose,
}: PreviewDialogProps<Value>): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Card role="alertdialog" style={styles.dialog}>
        <AppText variant="heading">{request.title}</AppText>
        <AppText tone="neutral">{request.message}</AppText>
        {[...request.actions, CANCEL_ACTION].map(({ label, value, isDestructive }) => (
          <Pressable key={label} role="button" style={styles.action} onPress={() => onClose(value)}>
            <AppText variant="label" tone={isDestructive ? "error" : "accent"}>
              {label}
            </AppText>
          </Pressable>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: "center", justifyContent: "center", backgroundColor: "#00000080" },
  dialog: { width: 300 },
  action: { alignItems: "center", padding: 8 },
});
