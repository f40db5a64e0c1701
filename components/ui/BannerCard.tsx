import type { ReactElement, ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { Defs, LinearGradient, Rect, Stop, Svg, Circle } from "react-native-svg";

import { BANNER_COLORS, RADIUS, SPACING } from "@/constants/theme";

import { AppText } from "./AppText";

const MOTIF_SIZE = 96;

interface BannerCardProps {
  caption: string;
  title: string;
  description: string;
  /** The banner's action. */
  children: ReactNode;
}

export function BannerCard({
  caption,
  title,
  description,
  children,
}: BannerCardProps): ReactElement {
  return (
    <View style={styles.banner}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="banner" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={BANNER_COLORS.gradientStart} />
            <Stop offset="1" stopColor={BANNER_COLORS.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#banner)" />
        <Circle cx="92%" cy="4%" r={104} fill={BANNER_COLORS.largeCircle} />
        <Circle cx="6%" cy="100%" r={88} fill={BANNER_COLORS.smallCircle} />
      </Svg>
      <Image aria-hidden source={require("../../assets/splash-dark.png")} style={styles.motif} />
      <View style={styles.content}>
        <View style={styles.titles}>
          <AppText variant="small" style={styles.caption}>
            {caption}
          </AppText>
          <AppText role="heading" variant="display" style={styles.title}>
            {title}
          </AppText>
        </View>
        <AppText style={styles.description}>{description}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.xl, overflow: "hidden" },
  motif: {
    position: "absolute",
    top: SPACING.sm,
    right: SPACING.sm,
    width: MOTIF_SIZE,
    height: MOTIF_SIZE,
  },
  content: { gap: SPACING.xs, padding: SPACING.xl },
  titles: {
    gap: SPACING.xs,
    minHeight: MOTIF_SIZE - SPACING.xxl,
    marginRight: MOTIF_SIZE - SPACING.xl,
  },
  caption: { color: BANNER_COLORS.secondaryText, letterSpacing: 0.8, textTransform: "uppercase" },
  title: { color: BANNER_COLORS.text },
  description: { color: BANNER_COLORS.secondaryText, marginBottom: SPACING.lg },
});
