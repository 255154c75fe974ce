import { memo, type Ref } from "react";
import { FlatList, StyleSheet } from "react-native";
import { shallow } from "zustand/shallow";
import { useToday } from "../../hooks/projects/useToday";
import type { Listed } from "./listed";
import { ProjectCard } from "./ProjectCard";

type ProjectCardsProps = {
  ref: Ref<FlatList<Listed>>;
  projects: Listed[];
  onActions: (project: Listed) => void;
};

/** A search then rewrites the cards on screen, which is cheaper than building new ones. */
const byPosition = (_project: Listed, index: number) => String(index);

/** It is not redrawn for a letter that leaves the same projects. */
export const ProjectCards = memo(
  function ProjectCards({ ref, projects, onActions }: ProjectCardsProps) {
    const today = useToday();
    return (
      <FlatList
        ref={ref}
        data={projects}
        keyExtractor={byPosition}
        renderItem={({ item }) => (
          <ProjectCard project={item} today={today} onActions={onActions} />
        )}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    );
  },
  (before, after) =>
    shallow(before.projects, after.projects) &&
    before.onActions === after.onActions,
);

const styles = StyleSheet.create({
  list: { padding: 14, paddingBottom: 78 },
});
