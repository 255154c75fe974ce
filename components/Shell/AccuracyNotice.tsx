import { Text } from "react-native-paper";
import { useSettings } from "../../providers/SettingsProvider";
import { Dialog } from "../ui/Dialog";

const PARAGRAPHS = [
  "This app is an aid. Check critical values with approved equipment.",
  "Metal, vehicles, magnets and electronics can disturb compass readings. Imagery and tower data may be outdated.",
  "Imagery comes from Yandex, which sees your IP address and the area you view. Your projects stay on this device.",
];

export function AccuracyNotice({
  onAcknowledge,
}: {
  onAcknowledge: () => void;
}) {
  return (
    <Dialog
      title="Accuracy notice"
      actions={[
        { label: "I understand", emphasis: "main", onPress: onAcknowledge },
      ]}
    >
      {PARAGRAPHS.map((paragraph) => (
        <Text key={paragraph} variant="bodyLarge">
          {paragraph}
        </Text>
      ))}
    </Dialog>
  );
}

export function FirstLaunchNotice() {
  const { settings, changeSettings } = useSettings();
  if (settings.noticeAcknowledged) return null;
  return (
    <AccuracyNotice
      onAcknowledge={() => changeSettings({ noticeAcknowledged: true })}
    />
  );
}
