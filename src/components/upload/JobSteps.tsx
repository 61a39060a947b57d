import { spacing } from "@sayline/core/design";
import { JOB_STEPS, type JobStatus } from "@sayline/core/uploads";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { usePalette } from "@/hooks/usePalette";

const MARKER_SIZE = 24;

type StepState = "done" | "in progress" | "to come";

/** The stages of a file as a timeline. */
export function JobSteps({ stage }: { stage: JobStatus["stage"] }): ReactElement {
  const currentIndex = JOB_STEPS.findIndex((step) => step.stage === stage);

  function getStepState(index: number): StepState {
    if (index < currentIndex || stage === "ready") return "done";
    return index === currentIndex ? "in progress" : "to come";
  }

  return (
    <Card>
      <View style={styles.steps}>
        {JOB_STEPS.map(({ label }, index) => (
          <Step key={label} label={label} state={getStepState(index)} isFirst={index === 0} />
        ))}
      </View>
    </Card>
  );
}

function Step({ label, state, isFirst }: { label: string; state: StepState; isFirst: boolean }) {
  const { file, divider, outline, surface, secondaryText } = usePalette();
  const isReached = state !== "to come";
  const markerColor = { done: file.accent, "in progress": file.soft, "to come": divider }[state];
  return (
    <View accessible aria-label={`${label}, ${state}`}>
      {!isFirst && (
        <View style={[styles.connector, { backgroundColor: isReached ? file.accent : divider }]} />
      )}
      <View style={styles.step}>
        <View style={[styles.marker, { backgroundColor: markerColor }]}>
          {state === "done" && <Icon name="check" color={surface} size={12} />}
          {state === "in progress" && <Icon name="arrow-right" color={file.accent} size={12} />}
          {state === "to come" && <Icon name="circle" color={outline} size={6} />}
        </View>
        <AppText
          variant={state === "in progress" ? "rowTitle" : "body"}
          color={isReached ? undefined : secondaryText}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { padding: spacing.screen },
  step: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: MARKER_SIZE / 2,
  },
  connector: { width: 2, height: 14, marginLeft: MARKER_SIZE / 2 - 1 },
});
