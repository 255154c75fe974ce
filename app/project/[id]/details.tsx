import { router } from "expo-router";
import { DetailsForm } from "../../../components/Details/DetailsForm";
import { useSave } from "../../../components/Editor/SaveFlow";
import { ActionButton } from "../../../components/ui/ActionButton";
import { ScreenHeader } from "../../../components/ui/ScreenHeader";
import { useAppTheme } from "../../../components/ui/theme";

export { Crash as ErrorBoundary } from "../../../components/Shell/Crash";

export default function DetailsScreen() {
  const { dark } = useAppTheme();
  const save = useSave();
  return (
    <>
      <ScreenHeader
        title="Details"
        onBack={() => router.back()}
        action={
          <ActionButton
            label="Save"
            icon="content-save"
            emphasis={dark ? "main" : "tonal"}
            onPress={save}
          />
        }
      />
      <DetailsForm />
    </>
  );
}
