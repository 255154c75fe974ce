import { StyleSheet, View } from "react-native";
import { Text, TextInput } from "react-native-paper";
import { useDraftField } from "../../hooks/editor/useDraftField";
import { useAppTheme } from "../ui/theme";
import type { SectorLabel } from "../../types/project";
import { SECTOR_COLOURS } from "../../utils/siteLook";
import { ScrollingField } from "../form/ScrollingForm";
import { Section } from "../form/Section";
import { IconButton } from "../ui/IconButton";

const CODE_INPUT = { autoCorrect: false, enterKeyHint: "done" } as const;
const TILT_INPUT = {
  inputMode: "decimal",
  enterKeyHint: "done",
  right: <TextInput.Affix text="°" />,
} as const;

const MINUS = /^\s*[-−–]\s*/;
const withOtherSign = (text: string) =>
  MINUS.test(text) ? text.replace(MINUS, "") : text.replace(/^\s*\+?/, "-");

export function AntennaFields({ sector }: { sector: SectorLabel }) {
  const { colors } = useAppTheme();
  const model = useDraftField(`${sector}.antennaModel`);
  const band = useDraftField(`${sector}.band`);
  const mechanical = useDraftField(`${sector}.mechTiltDeg`);
  const electrical = useDraftField(`${sector}.elecTiltDeg`);
  const named = (label: string) => ({
    label,
    "aria-label": `${sector} ${label.toLowerCase()}`,
  });

  // iOS's decimal keypad has no minus.
  function changeSign() {
    mechanical.onChangeText(withOtherSign(mechanical.value));
    if (mechanical.value === "") mechanical.ref.current?.focus();
  }

  return (
    <Section title={`${sector} antenna`} accent={SECTOR_COLOURS[sector]}>
      <View style={styles.fields}>
        <View style={styles.field}>
          <ScrollingField
            {...model}
            {...named("Antenna model")}
            {...CODE_INPUT}
          />
        </View>
        <View style={styles.field}>
          <ScrollingField {...band} {...named("Band")} {...CODE_INPUT} />
        </View>
        <View style={[styles.field, styles.signed]}>
          <View style={styles.fill}>
            <ScrollingField
              {...mechanical}
              {...named("Mechanical tilt")}
              {...TILT_INPUT}
            />
          </View>
          <IconButton
            icon="plus-minus-variant"
            label={`Change sign of ${sector} mechanical tilt`}
            color={colors.onPrimaryContainer}
            style={[styles.sign, { backgroundColor: colors.primaryContainer }]}
            onPress={changeSign}
          />
        </View>
        <View style={styles.field}>
          <ScrollingField
            {...electrical}
            {...named("Electrical tilt")}
            {...TILT_INPUT}
          />
        </View>
      </View>
      <Text variant="bodyMedium">For both tilts, down is positive.</Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", columnGap: 12, rowGap: 8 },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 250 },
  signed: { flexDirection: "row", gap: 8 },
  fill: { flex: 1 },
  sign: { width: 56, height: 50, marginTop: 6 },
});
