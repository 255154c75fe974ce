import { useState } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";
import { useProjectList } from "../../hooks/projects/useProjects";
import { useSavedSite } from "../../hooks/projects/useSavedSite";
import { useAppTheme } from "../ui/theme";
import type { SectorLabel } from "../../types/project";
import { firstSector } from "../../utils/heading/targets";
import { ActionButton } from "../ui/ActionButton";
import { Icon } from "../ui/Icon";
import { ScreenHeader } from "../ui/ScreenHeader";
import { Touchable } from "../ui/Touchable";
import { CompassView } from "./CompassView";
import { ProjectPicker } from "./ProjectPicker";

/** A plain compass, until a saved project is chosen to aim at. */
export function StandaloneCompass() {
  const [chosen, setChosen] = useState<{ id: string; sector?: SectorLabel }>();
  const [isChoosing, setChoosing] = useState(false);
  const projects = useProjectList().data?.projects ?? [];
  const project = projects.find(({ id }) => id === chosen?.id);
  const { data: site, error } = useSavedSite(project);
  const choice = site && {
    projectId: site.id,
    site,
    sector: chosen?.sector ?? firstSector(site),
    choose: (sector: SectorLabel) => setChosen({ id: site.id, sector }),
  };
  const whyNone =
    projects.length > 0
      ? "Choose a project to aim at its sectors."
      : "Save a project to aim at its sectors.";
  const open = () => setChoosing(true);
  const close = () => setChoosing(false);

  if (isChoosing) {
    return (
      <ProjectPicker
        projects={projects}
        chosenId={project?.id}
        onCancel={close}
        onChoose={(id) => {
          if (id !== chosen?.id) setChosen(id ? { id } : undefined);
          close();
        }}
      />
    );
  }
  return (
    <>
      <ScreenHeader
        title="Compass"
        action={project && <ChosenProject name={project.name} onPress={open} />}
      />
      <SafeAreaView edges={["left", "right"]} style={styles.fill}>
        <CompassView
          choice={choice ?? null}
          whyNone={error?.message ?? whyNone}
        >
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
