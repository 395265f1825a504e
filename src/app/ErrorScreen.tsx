import type { ReactNode } from "react";
import { Circle, Path } from "react-native-svg";

import { Button } from "@/components/primitives";
import { EmptyState, Illustration, Screen } from "@/components/shared";
import { useTheme } from "@/theme";

interface ErrorScreenProps {
  readonly title: string;
  readonly message: string;
  readonly actionLabel: string;
  readonly onAction: () => void;
}

export function ErrorScreen({
  title,
  message,
  actionLabel,
  onAction,
}: ErrorScreenProps): ReactNode {
  const { colors } = useTheme();
  const closedBook = (
    <Illustration>
      <Path d="M48 28H104V116H48Q39 116 39 108V37Q39 28 48 28Z" fill={colors.surface} />
      <Path d="M39 108Q39 100 48 100H104M50 28V100M50 108H97" />
      <Path d="M77 46V67" stroke={colors.primary} strokeWidth={7} />
      <Circle cx={77} cy={82} r={4.5} fill={colors.pivot} stroke="none" />
    </Illustration>
  );
  return (
    <Screen>
      <EmptyState picture={closedBook} title={title} message={message}>
        <Button label={actionLabel} onPress={onAction} />
      </EmptyState>
    </Screen>
  );
}
