import { useState } from "react";
import { Text } from "react-native-paper";
import { useSettings } from "../../providers/SettingsProvider";
import { buildSettings } from "../../services/buildSettings";
import { MAP_LAYERS } from "../../types/project";
import { THEME_CHOICES, UNITS } from "../../types/settings";
import { ElevationFiles } from "../Elevation/ElevationFiles";
import { ChoiceRow } from "../form/ChoiceRow";
import { ScrollingForm } from "../form/ScrollingForm";
import { Section } from "../form/Section";
import { SwitchRow } from "../form/SwitchRow";
import { LAYER_LOOK } from "../Map/layerLook";
import { AccuracyNotice } from "../Shell/AccuracyNotice";
import { ActionButton } from "../ui/ActionButton";
import { CameraOptions } from "./CameraOptions";
import { DefaultLengthField } from "./DefaultLengthField";
import { ProjectFiles } from "./ProjectFiles";

const THEME_NAMES = { system: "System", light: "Light", dark: "Dark" };
const UNIT_NAMES = { m: "Metres", ft: "Feet" };

export function SettingsForm() {
  const { settings, changeSettings } = useSettings();
  const [isNoticeOpen, setNoticeOpen] = useState(false);
  const hasTowerServer = buildSettings.towersUrl !== null;

  return (
    <ScrollingForm edges={["left", "right"]}>
      <Section title="Display">
        <ChoiceRow
          label="Theme"
          choices={THEME_CHOICES}
          nameOf={(theme) => THEME_NAMES[theme]}
          value={settings.theme}
          onChange={(theme) => changeSettings({ theme })}
        />
        <ChoiceRow
          label="Units"
          choices={UNITS}
          nameOf={(units) => UNIT_NAMES[units]}
          value={settings.units}
          onChange={(units) => changeSettings({ units })}
        />
        <SwitchRow
          label="Show public towers"
          note={
            hasTowerServer
              ? "Looks up OpenStreetMap masts in the area you view"
              : "Not available: this build has no tower server"
          }
          value={hasTowerServer && settings.showPublicTowers}
          disabled={!hasTowerServer}
          onChange={(showPublicTowers) => changeSettings({ showPublicTowers })}
        />
      </Section>
      <Section title="New projects">
        <ChoiceRow
          label="Default map layer"
          note={LAYER_LOOK[settings.defaultLayer].note}
          choices={MAP_LAYERS}
          nameOf={(layer) => LAYER_LOOK[layer].name}
          value={settings.defaultLayer}
          onChange={(defaultLayer) => changeSettings({ defaultLayer })}
        />
        {/* Text typed in one unit must not be shown as the other. */}
        <DefaultLengthField key={settings.units} />
      </Section>
      <Section title="Project files">
        <ProjectFiles />
      </Section>
      <Section title="Elevation files">
        <ElevationFiles />
      </Section>
      <Section title="Camera alignment">
        <CameraOptions />
      </Section>
      <Section title="About">
        <Text variant="bodyMedium">
          Projects are stored only on this device, and the app sends them
          nowhere. Removing the app removes them, so export them first.
        </Text>
        <ActionButton
          label="Read the accuracy notice"
          icon="information-outline"
          emphasis="tonal"
          onPress={() => setNoticeOpen(true)}
        />
      </Section>
      {isNoticeOpen && (
        <AccuracyNotice onAcknowledge={() => setNoticeOpen(false)} />
      )}
    </ScrollingForm>
  );
}
