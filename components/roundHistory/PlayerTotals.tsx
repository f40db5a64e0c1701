import type { ReactElement } from "react";
import { View } from "react-native";

import { RestCreditNote } from "@/components/stats/RestCreditNote";
import { formatStatsDescription, RESULT_COLUMNS } from "@/components/stats/statColumns";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import type { PlayerStats } from "@/lib/session/stats";

export function PlayerTotals({ player }: { player: PlayerStats }): ReactElement {
  return (
    <Card accessible aria-label={formatStatsDescription(player, RESULT_COLUMNS)}>
      <Row isSpread>
        {RESULT_COLUMNS.map(({ name, formatValue }) => (
          <View key={name}>
            <AppText variant="heading">{formatValue(player)}</AppText>
            <AppText variant="caption" tone="neutral">
              {name}
            </AppText>
          </View>
        ))}
      </Row>
      <RestCreditNote players={[player]} />
    </Card>
  );
}
