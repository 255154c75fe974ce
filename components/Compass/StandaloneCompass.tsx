import { useState } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";
import { useProjectList } from "../../hooks/projects/useProjects";
import { useSavedSite } from "../../hooks/projects/useSavedSite";
import { useAppTheme } from "../ui/theme";
import type { SectorLabel } from "../../types/project";
import { firstSector, noAim, sectorAim } from "../../utils/heading/targets";
import { SectorPicker } from "../Aim/SectorPicker";
import { ActionButton } from "../ui/ActionButton";
import { Dialog } from "../ui/Dialog";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { ScreenHeader } from "../ui/ScreenHeader";
import { Touchable } from "../ui/Touchable";
import { CompassView } from "./CompassView";

/** A plain compass, until a saved project is chosen to aim at. */
export function StandaloneCompass() {
  const [chosen, setChosen] = useState<{ id: string; sector?: SectorLabel }>();
  const [isChoosing, setChoosing] = useState(false);
  const projects = useProjectList().data?.projects ?? [];
  const project = projects.find(({ id }) => id === chosen?.id);
  const { data: site, error } = useSavedSite(project);
  const sector = site ? (chosen?.sector ?? firstSector(site)) : "S1";
  const whyNone =
    projects.length > 0
      ? "Choose a project to aim at its sectors."
      : "Save a project to aim at its sectors.";
  const open = () => setChoosing(true);
  const close = () => setChoosing(false);

  return (
    <>
      <ScreenHeader
        title="Compass"
        action={project && <ChosenProject name={project.name} onPress={open} />}
      />
      <SafeAreaView edges={["left", "right"]} style={styles.fill}>
        <CompassView
          aim={
            site ? sectorAim(site, sector) : noAim(error?.message ?? whyNone)
          }
        >
          {site && (
            <SectorPicker
              site={site}
              sector={sector}
              choose={(label) => setChosen({ id: site.id, sector: label })}
            />
          )}
          {!project && projects.length > 0 && (
            <ActionButton
              label="Choose a project"
              icon="radio-tower"
              emphasis="main"
              style={styles.choose}
              onPress={open}
            />
          )}
        </CompassView>
      </SafeAreaView>
      {isChoosing && (
        <Dialog
          title="Aim at which project?"
          onDismiss={close}
          actions={[{ label: "Cancel", onPress: close }]}
        >
          {projects.map(({ id, name }) => (
            <ListRow
              key={id}
              icon="radio-tower"
              label={name}
              checked={id === project?.id}
              onPress={() => {
                setChosen({ id });
                close();
              }}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}

function ChosenProject({ name, onPress }: { name: string; onPress(): void }) {
  const color = useAppTheme().colors.onHeader;
  return (
    <Touchable
      aria-label={`Change project: ${name}`}
      style={styles.chosen}
      onPress={onPress}
    >
      <Text
        variant="titleMedium"
        numberOfLines={1}
        style={[styles.name, { color }]}
      >
        {name}
      </Text>
      <Icon name="menu-down" color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  choose: { justifyContent: "center" },
  chosen: { flexDirection: "row", alignItems: "center", maxWidth: "58%" },
  name: { flexShrink: 1 },
});
