import { BottomSheetTextInput, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from "react-native";

import { createStylesHook, radii, sizes, spacing, useTheme } from "@/theme";

import { ErrorText } from "./ErrorText";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface TextFieldProps extends TextInputProps {
  readonly label: string;
  readonly value: string;
  /** The label is then only announced, for fields that a heading or an icon already names. */
  readonly isLabelHidden?: boolean;
  readonly errorMessage?: string | null;
  readonly variant?: "body" | "reading" | "excerpt";
  /** Shows the length of `value` against `maxLength`. */
  readonly hasCounter?: boolean;
  readonly icon?: IconName;
  readonly trailing?: ReactNode;
  readonly containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  errorMessage,
  variant = "body",
  hasCounter,
  icon,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, typography, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;
  const { fontFamily, fontSize, lineHeight } = typography[variant];
  const emphasisColor = errorMessage ? colors.error : colors.primary;
  const emphasisStyle = {
    borderColor: emphasisColor,
    boxShadow: `inset 0 0 0 1px ${emphasisColor}`,
  };

  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <Text variant="smallLabel" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, (isFocused || Boolean(errorMessage)) && emphasisStyle]}>
        <View style={styles.row}>
          {icon && (
            <View style={styles.icon}>
              <Icon name={icon} size={20} color={colors.textSecondary} />
            </View>
          )}
          <Input
            aria-label={label}
            allowFontScaling={false}
            keyboardAppearance={isDark ? "dark" : "light"}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              { fontFamily, fontSize },
              // iOS misplaces the text of a single-line input that has a line height.
              inputProps.multiline && { lineHeight, textAlignVertical: "top" },
              style,
            ]}
            {...inputProps}
          />
          {trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
        {hasCounter && inputProps.maxLength !== undefined && (
          <Text variant="caption" color="textSecondary" style={styles.counter}>
            {t("common.characterCount", {
              count: inputProps.value.length,
              max: inputProps.maxLength,
            })}
          </Text>
        )}
      </View>
      {errorMessage ? <ErrorText>{errorMessage}</ErrorText> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { gap: 6 },
  box: {
    flexGrow: 1,
    flexShrink: 1,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  row: { flexGrow: 1, flexShrink: 1, flexDirection: "row" },
  icon: { justifyContent: "center", paddingLeft: spacing.md, marginRight: -spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  trailing: { justifyContent: "center" },
  counter: { alignSelf: "flex-end", paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
