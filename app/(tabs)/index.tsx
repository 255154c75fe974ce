import { useIsFocused } from "expo-router";
import { useState } from "react";
import { ProjectList } from "../../components/Projects/ProjectList";
import { RecoveryPrompt } from "../../components/Projects/RecoveryPrompt";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { SearchField } from "../../components/ui/SearchField";

export default function ProjectsScreen() {
  const [query, setQuery] = useState("");
  return (
    <>
      <ScreenHeader title="Site projects">
        <SearchField
          label="Search by name"
          placeholder="Search by name"
          value={query}
          onChangeText={setQuery}
        />
      </ScreenHeader>
      <ProjectList query={query} onShowAll={() => setQuery("")} />
      {useIsFocused() && <RecoveryPrompt />}
    </>
  );
}
