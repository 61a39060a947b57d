import { spacing } from "@sayline/core/design";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { usePalette } from "@/hooks/usePalette";

type Props = { title: string; description: string; children: ReactNode };

/** The frame of the forms that Sign in leads to. */
export function AuthLayout({ title, description, children }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>
        <View style={styles.introduction}>
          <AppText variant="screenTitle" role="heading">
            {title}
          </AppText>
          <AppText color={palette.secondaryText}>{description}</AppText>
        </View>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginBottom: spacing.sm },
});
