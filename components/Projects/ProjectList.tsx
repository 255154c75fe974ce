import { router } from "expo-router";
import {
  memo,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from "react";
import {
  type FlatList,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useKeyboardOpen } from "../../hooks/device/useKeyboardOpen";
import { useProjectList } from "../../hooks/projects/useProjects";

import { SHADOW } from "../ui/theme";
import { searchByName } from "../../utils/fields/nameSearch";
import { newId } from "../../utils/newId";
import { ActionButton } from "../ui/ActionButton";
import { EmptyState } from "../ui/EmptyState";
import { ExampleButton } from "./ExampleButton";
import { ImportButton } from "./ImportButton";
import type { Listed } from "./listed";
import { ProjectActions } from "./ProjectActions";
import { ProjectCards } from "./ProjectCards";

const NewProjectButton = memo(function NewProjectButton({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}) {
  return (
    <ActionButton
      label="New project"
      icon="plus"
      emphasis="main"
      style={[styles.create, style]}
      onPress={() => router.navigate(`/project/${newId()}`)}
    />
  );
});

type ProjectListProps = { query: string; onShowAll: () => void };

export function ProjectList({ query, onShowAll }: ProjectListProps) {
  const { data, error, refetch } = useProjectList();
  const [chosen, setChosen] = useState<Listed | null>(null);
  const isTyping = useKeyboardOpen();

  const list = useRef<FlatList<Listed>>(null);
  const found = useMemo(
    () =>
      data &&
      searchByName<Listed>([...data.projects, ...data.unreadable], query),
    [data, query],
  );

  // Each search starts at its first result.
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [query],
  );

  // A project that was just written is at the top, and no search left in the field may hide it.
  const written = data?.written;
  const reveal = useEffectEvent((project: Listed) => {
    if (found?.includes(project)) list.current?.scrollToOffset({ offset: 0 });
    else onShowAll();
  });
  useEffect(() => {
    if (written) reveal(written);
  }, [written]);

  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Projects could not be read"
        text={error.message}
      >
        <ActionButton
          label="Try again"
          emphasis="main"
          onPress={() => void refetch()}
        />
      </EmptyState>
    );
  }
  if (!data || !found) return null;
  if (data.projects.length + data.unreadable.length === 0) {
    return (
      <EmptyState
        icon="radio-tower"
        title="No site projects yet"
        text="Place a tower on the map and draw its sectors."
      >
        <View style={styles.starts}>
          <NewProjectButton />
          <ExampleButton />
          <ImportButton />
        </View>
      </EmptyState>
    );
  }
  return (
    <SafeAreaView edges={["left", "right"]} style={styles.fill}>
      {found.length > 0 ? (
        <ProjectCards ref={list} projects={found} onActions={setChosen} />
      ) : (
        <EmptyState
          icon="magnify"
          title="No matching projects"
          text="Check the spelling, or try part of the name."
        >
          <ActionButton label="Show all" emphasis="tonal" onPress={onShowAll} />
        </EmptyState>
      )}
      {!isTyping && <NewProjectButton style={styles.floating} />}
      {chosen && (
        <ProjectActions project={chosen} onClose={() => setChosen(null)} />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  starts: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 8,
  },

  create: { minHeight: 56, paddingHorizontal: 22, boxShadow: SHADOW },
  floating: {
    alignSelf: "flex-end",
    marginTop: -72,
    marginRight: 14,
    marginBottom: 16,
  },
});
