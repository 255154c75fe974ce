import { StyleSheet } from "react-native";
import { Text, TextInput } from "react-native-paper";
import { useDraftField } from "../../hooks/editor/useDraftField";
import { useSettings } from "../../providers/SettingsProvider";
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
  const lineLength = useDraftField("lineLengthM");
  const { units } = useSettings().settings;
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
      <ScrollingField
        {...lineLength}
        label="Project line length"
        inputMode="decimal"
        enterKeyHint="done"
        selectTextOnFocus
        right={<TextInput.Affix text={units} />}
      />
      <Text variant="bodyMedium">
        For each sector with no length of its own.
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  // Long notes scroll inside the field, so that it always fits above a keyboard.
  notes: { height: 120 },
});
