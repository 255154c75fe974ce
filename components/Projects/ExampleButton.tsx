import { router, useNavigation } from "expo-router";
import { useExampleSite } from "../../hooks/projects/useExampleSite";
import { ActionButton } from "../ui/ActionButton";

export function ExampleButton() {
  const navigation = useNavigation();
  const { create, isCreating } = useExampleSite((projectId) => {
    // Unpacking takes a moment, in which the user may have gone elsewhere.
    if (navigation.isFocused()) router.navigate(`/project/${projectId}`);
  });
  return (
    <ActionButton
      label={isCreating ? "Opening the example…" : "Open an example site"}
      icon="terrain"
      disabled={isCreating}
      onPress={create}
    />
  );
}
