import { spacing } from "@sayline/core/design";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { OptionRow } from "@/components/ui/OptionRow";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";

type Props<Value> = {
  title: string;
  note?: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Shows the chosen option, and opens a sheet with the others. */
export function ChoiceRow<Value>(props: Props<Value>): ReactElement {
  const { title, note, options, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const chosenLabel = options.find((option) => option.value === value)?.label ?? "";
  return (
    <>
      <Row title={title} value={chosenLabel} onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title={title} hasRows onClose={() => setIsOpen(false)}>
        {note && (
          <AppText variant="detail" style={styles.note}>
            {note}
          </AppText>
        )}
        {options.map((option) => (
          <OptionRow
            key={option.label}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              setIsOpen(false);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
