import { useState, type ReactElement } from "react";

import type { OptionProps } from "@/components/ui/Option";
import { OptionGrid } from "@/components/ui/OptionGrid";

import { Sheet } from "./Sheet";

/** Keeps about two rows visible above the selected one. */
const CONTEXT_HEIGHT = 112;

interface OptionSheetProps {
  title: string;
  subtitle: string;
  columnCount: number;
  options: OptionProps[];
}

/** A sheet of mutually exclusive options, which opens at the selected one. */
export function OptionSheet({ title, subtitle, ...gridProps }: OptionSheetProps): ReactElement {
  const [selectedOffset, setSelectedOffset] = useState(0);
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      scrollOffset={Math.max(0, selectedOffset - CONTEXT_HEIGHT)}
    >
      <OptionGrid {...gridProps} accessibilityLabel={title} onSelectedOffset={setSelectedOffset} />
    </Sheet>
  );
}
