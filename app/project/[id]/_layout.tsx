import { Stack, useLocalSearchParams } from "expo-router";
import { OpenProject } from "../../../components/Editor/OpenProject";

export const unstable_settings = { anchor: "index" };

export default function ProjectLayout() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OpenProject key={id} projectId={id}>
      <Stack screenOptions={{ headerShown: false }} />
    </OpenProject>
  );
}
