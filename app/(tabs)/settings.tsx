import { SettingsForm } from "../../components/Settings/SettingsForm";
import { ScreenHeader } from "../../components/ui/ScreenHeader";

export default function SettingsScreen() {
  return (
    <>
      <ScreenHeader title="Settings" />
      <SettingsForm />
    </>
  );
}
