import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, type Tone, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";

interface IconCircleProps {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly size?: number;
}

export function IconCircle({ icon, tone = "primary", size = 56 }: IconCircleProps): ReactNode {
  const { fill, text } = useTheme().tones[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.round },
});
