import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useEditor, useEditorState } from "../../providers/EditorProvider";
import { useAppTheme } from "../ui/theme";
import { IDLE, startMeasuring } from "../../utils/editing/modeFor";
import type { IconName } from "../ui/Icon";
import { ToolButton } from "../ui/ToolButton";

interface Tool {
  label: string;
  icon: IconName;
  start: typeof startMeasuring;
}

const TOOLS: Tool[] = [
  { label: "Tower", icon: "map-marker", start: () => ({ kind: "placeTower" }) },
  { label: "Measure", icon: "ruler", start: startMeasuring },
  {
    label: "Marker",
    icon: "map-marker-plus-outline",
    start: () => ({ kind: "placeMarker", markerType: "shelter" }),
  },
  {
    label: "Footprint",
    icon: "vector-square",
    start: () => ({ kind: "drawFootprint" }),
  },
];

const SCREENS = [
  { label: "Compass", icon: "compass-outline", path: "compass" },
  { label: "Camera", icon: "camera-outline", path: "camera" },
  { label: "Details", icon: "text-box-outline", path: "details" },
] as const;

/** It follows its own state, so that a change of tool redraws two buttons and not seven. */
function ToolToggle({ label, icon, start }: Tool) {
  const editor = useEditor();
  const firstMode = () =>
    start(editor.draft(), editor.store.getState().selectedSector);
  const { kind } = firstMode();
  const isActive = useEditorState((state) => state.mode.kind === kind);
  return (
    <ToolButton
      icon={icon}
      label={label}
      active={isActive}
      style={styles.button}
      onPress={() =>
        editor.switchTool(
          isActive && editor.draft().centre ? IDLE : firstMode(),
        )
      }
    />
  );
}

export const Toolbar = memo(function Toolbar() {
  const { colors } = useAppTheme();
  const projectId = useEditorState((state) => state.projectId);

  return (
    <View
      role="toolbar"
      style={[styles.toolbar, { borderColor: colors.outlineVariant }]}
    >
      {TOOLS.map((tool) => (
        <ToolToggle key={tool.label} {...tool} />
      ))}
      {SCREENS.map(({ label, icon, path }) => (
        <ToolButton
          key={label}
          icon={icon}
          label={label}
          style={styles.button}
          onPress={() => router.navigate(`/project/${projectId}/${path}`)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    paddingHorizontal: 2,
    paddingBottom: 4,
    borderBottomWidth: 1,
  },
  // Seven have to fit in 320 points.
  button: { flexGrow: 1, flexShrink: 1, minWidth: 44, paddingHorizontal: 0 },
});
