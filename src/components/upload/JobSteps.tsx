import { spacing } from "@sayline/core/design";
import { JOB_STEPS, type JobStatus } from "@sayline/core/uploads";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { usePalette } from "@/hooks/usePalette";

const STEP_STATES = {
  done: { icon: "check-circle", word: "done" },
  current: { icon: "dot-circle", word: "in progress" },
  waiting: { icon: "circle", word: "to come" },
};

export function JobSteps({ stage }: { stage: JobStatus["stage"] }): ReactElement {
  const palette = usePalette();
  const currentIndex = JOB_STEPS.findIndex((step) => step.stage === stage);

  function getStepState(index: number): keyof typeof STEP_STATES {
    if (index < currentIndex || stage === "ready") return "done";
    return index === currentIndex ? "current" : "waiting";
  }

  return (
    <Card>
      <View style={styles.steps}>
        {JOB_STEPS.map(({ label }, index) => {
          const state = getStepState(index);
          const isWaiting = state === "waiting";
          return (
            <View
              key={label}
              accessible
              aria-label={`${label}, ${STEP_STATES[state].word}`}
              style={styles.step}
            >
              <Icon
                name={STEP_STATES[state].icon}
                isOutline={state !== "done"}
                color={isWaiting ? palette.outline : palette.file.accent}
                size={20}
              />
              <AppText
                variant={state === "current" ? "rowTitle" : "body"}
                color={isWaiting ? palette.secondaryText : undefined}
              >
                {label}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.md, padding: spacing.screen },
  step: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: 24 },
});
