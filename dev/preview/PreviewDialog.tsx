import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import type { DialogRequest } from "@/services/dialog";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

interface PreviewDialogProps<Value> {
  request: DialogRequest<Value>;
  onClose: (value: Value | null) => void;
}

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
        {request.actions.map(({ label, value, isDestructive }) => (
          <Button
            key={label}
            variant={isDestructive ? "destructive" : "text"}
            label={label}
            onPress={() => onClose(value)}
          />
        ))}
        <Button variant="secondary" label="Cancel" onPress={() => onClose(null)} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: "center", justifyContent: "center", backgroundColor: "#00000080" },
  dialog: { width: 300 },
});
