import type { ComponentProps, ReactNode } from "react";

import { Text } from "@/components/primitives";
import { getTextDirection } from "@/domain/document";
import { usePreference } from "@/stores";
import { readingFontFaces } from "@/theme";

interface ExcerptTextProps extends ComponentProps<typeof Text> {
  readonly children: string;
}

/** Text from a document, in its own direction and in the user's reading font. */
export function ExcerptText({ variant = "excerpt", style, ...props }: ExcerptTextProps): ReactNode {
  const font = usePreference("font");
  const fontFace = readingFontFaces[font][variant === "heading" ? "bold" : "regular"];
  const writingDirection = getTextDirection(props.children);
  const textAlign = writingDirection === "rtl" ? "right" : "left";
  return (
    <Text variant={variant} style={[fontFace, { writingDirection, textAlign }, style]} {...props} />
  );
}
