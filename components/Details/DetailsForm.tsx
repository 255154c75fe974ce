import { StyleSheet } from "react-native";
import { useDraftField } from "../../hooks/editor/useDraftField";
import { SECTOR_LABELS } from "../../types/project";
import { ScrollingField, ScrollingForm } from "../form/ScrollingForm";
import { Section } from "../form/Section";
import { AntennaFields } from "./AntennaFields";

export function DetailsForm() {
  return (
    <ScrollingForm edges={["left", "right", "bottom"]}>
      <SiteFields />
      {SECTOR_LABELS.map((sector) => (
        <AntennaFields key={sector} sector={sector} />
      ))}
    </ScrollingForm>
  );
}

function SiteFields() {
  const name = useDraftField("name");
  const notes = useDraftField("notes");
  return (
    <Section title="Site">
      <ScrollingField
        {...name}
        label="Project name"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <ScrollingField
        {...notes}
        label="Notes"
        multiline
        contentStyle={styles.notes}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  // Long notes scroll inside the field, so that it always fits above a keyboard.
  notes: { height: 120 },
});
