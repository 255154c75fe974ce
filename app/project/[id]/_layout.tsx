import { Stack, useLocalSearchParams } from "expo-router";
import { OpenProject } from "../../../components/Editor/OpenProject";
import { STACK_OPTIONS } from "../../../components/Shell/stackOptions";

export const unstable_settings = { anchor: "index" };

export default function ProjectLayout() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OpenProject key={id} projectId={id}>
      <Stack screenOptions={STACK_OPTIONS} />
    </OpenProject>
  );
}
