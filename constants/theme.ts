import type { TextStyle, ViewStyle } from "react-native";

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;
export const RADIUS = { sm: 12, md: 16, lg: 20, xl: 26, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 48;
export const MIN_TABLET_WIDTH = 700;

/** The padded, centred column that holds a screen's content. */
export const COLUMN_STYLE = {
  width: "100%",
  maxWidth: 640,
  alignSelf: "center",
  paddingHorizontal: SPACING.lg,
} as const satisfies ViewStyle;

export const TYPOGRAPHY = {
  display: { fontSize: 32, fontWeight: "900", letterSpacing: -0.8 },
  title: { fontSize: 22, fontWeight: "900", letterSpacing: -0.4 },
  heading: { fontSize: 17, fontWeight: "900" },
  player: { fontSize: 18, fontWeight: "800" },
  label: { fontSize: 15, fontWeight: "800" },
  body: { fontSize: 15, fontWeight: "400" },
  caption: { fontSize: 13, fontWeight: "500" },
  small: { fontSize: 12, fontWeight: "700" },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
export type Tone = "neutral" | "accent" | "success" | "warning" | "error" | "man" | "woman";

export interface Theme {
  isDark: boolean;
  background: string;
  card: string;
  border: string;
  /** Stronger than `border`: the edge of a secondary control. */
  outline: string;
  shadow: string;
  text: string;
  accent: string;
  textOnAccent: string;
  /** Fills are opaque, so a tone keeps its contrast on any surface. */
  tones: Record<Tone, { fill: string; text: string }>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  background: "#f4f6fb",
  card: "#ffffff",
  border: "#e2e8f0",
  outline: "#cbd5e1",
  shadow: "0 3px 12px #0f172a0f",
  text: "#0f172a",
  accent: "#22c1d6",
  textOnAccent: "#06111f",
  tones: {
    neutral: { fill: "#f1f5f9", text: "#475569" },
    accent: { fill: "#e2f7fa", text: "#0e7490" },
    success: { fill: "#dcfce7", text: "#15803d" },
    warning: { fill: "#fef3c7", text: "#b45309" },
    error: { fill: "#fee2e2", text: "#b91c1c" },
    man: { fill: "#e0e7ff", text: "#4338ca" },
    woman: { fill: "#fae8ff", text: "#a21caf" },
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  background: "#0b1020",
  card: "#141b2d",
  border: "#ffffff14",
  outline: "#ffffff2e",
  shadow: "0 3px 12px #00000059",
  text: "#f1f5f9",
  accent: "#22c1d6",
  textOnAccent: "#06111f",
  tones: {
    neutral: { fill: "#1a2238", text: "#94a3b8" },
    accent: { fill: "#163143", text: "#22c1d6" },
    success: { fill: "#163635", text: "#4ade80" },
    warning: { fill: "#383028", text: "#fbbf24" },
    error: { fill: "#372231", text: "#f87171" },
    man: { fill: "#252b54", text: "#a5b4fc" },
    woman: { fill: "#3a2247", text: "#f0abfc" },
  },
};

/** The banner card is the same in both colour schemes. */
export const BANNER_COLORS = {
  gradientStart: "#0f172a",
  gradientEnd: "#134e5e",
  largeCircle: "#22c1d638",
  smallCircle: "#22c1d614",
  text: "#ffffff",
  secondaryText: "#dbe7ee",
} as const;
