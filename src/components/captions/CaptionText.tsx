import type { TextSpan } from "@sayline/core/attention";
import { useCaptionStyle } from "@sayline/core/preferences";
import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

type Props = TextProps & { spans?: TextSpan[]; isPartial?: boolean };

/** Text in the user's caption style. Partials differ only in colour, so settled words stay put. */
export function CaptionText(props: Props): ReactElement {
  const { spans, isPartial = false, style, children, ...textProps } = props;
  const { font, fontSize, lineHeight, colors } = useCaptionStyle();
  const color = isPartial ? colors.partialText : colors.text;
  const highlightStyle = {
    color: colors.palette.onHighlight,
    backgroundColor: colors.palette.highlight,
  };

  return (
    // The caption size is a setting of its own, which the system's text size must not multiply.
    <Text
      allowFontScaling={false}
      style={[{ fontFamily: font, fontSize, lineHeight, color }, style]}
      {...textProps}
    >
      {children}
      {spans?.map(({ text, isHighlighted }, index) =>
        isHighlighted ? (
          <Text key={index} testID="attention-word" style={highlightStyle}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
