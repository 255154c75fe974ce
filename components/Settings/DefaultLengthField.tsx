import { useState } from "react";
import { TextInput } from "react-native-paper";
import { useSettings } from "../../providers/SettingsProvider";
import { lineLengthFormat } from "../../utils/fields/fieldFormats";
import { ScrollingField } from "../form/ScrollingForm";

interface Typed {
  text: string;
  problem: string | undefined;
  /** The setting before this typing began. */
  beforeM: number;
}

export function DefaultLengthField() {
  const { settings, changeSettings } = useSettings();
  const { units, defaultLineLengthM } = settings;
  const [typed, setTyped] = useState<Typed | null>(null);

  function enter(text: string) {
    const beforeM = typed?.beforeM ?? defaultLineLengthM;
    const reading = lineLengthFormat.read(text, units);
    const isValid = "value" in reading;
    setTyped({ text, beforeM, problem: isValid ? undefined : reading.problem });
    // Typing 30000 passes through 3000, which must not linger.
    changeSettings({ defaultLineLengthM: isValid ? reading.value : beforeM });
  }

  return (
    <ScrollingField
      label="Default line length"
      value={typed?.text ?? lineLengthFormat.write(defaultLineLengthM, units)}
      problem={typed?.problem}
      onChangeText={enter}
      onBlur={() => setTyped(typed?.problem ? typed : null)}
      inputMode="decimal"
      enterKeyHint="done"
      selectTextOnFocus
      right={<TextInput.Affix text={units} />}
    />
  );
}
