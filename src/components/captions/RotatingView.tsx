import { type ReactElement, type ReactNode, useEffect } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

type Props = { isRotated: boolean; style: StyleProp<ViewStyle>; children: ReactNode };

/** Turns its content to face someone across a table. Reanimated skips the turn for reduced motion. */
export function RotatingView({ isRotated, style, children }: Props): ReactElement {
  const degrees = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));

  useEffect(() => {
    degrees.set(withTiming(isRotated ? 180 : 0));
  }, [degrees, isRotated]);

  return (
    <Animated.View testID="rotating-view" style={[style, rotationStyle]}>
      {children}
    </Animated.View>
  );
}
