import { memo, useRef, type ReactNode } from "react";
import {
  Keyboard,
  StyleSheet,
  View,
  type TextInputInstance,
} from "react-native";
import { Text } from "react-native-paper";
import { useDraft, useEditor } from "../../providers/EditorProvider";
import { TOUCH_SIZE, useAppTheme } from "../ui/theme";
import { SECTOR_LABELS, type SectorLabel } from "../../types/project";
import {
  AIM_CELLS,
  aimProblem,
  type AimCell,
} from "../../utils/editing/sectorAim";
import { Problem } from "../form/Problem";
import { IconButton } from "../ui/IconButton";
import { usePanelWidth } from "../ui/Panel";
import { COLUMN_GAP as GAP, COLUMNS } from "./columns";
import { SectorInput } from "./SectorInput";
import { SelectSectorChip } from "./SelectSectorChip";
import { TypingBar } from "./TypingBar";

/** S1 to S3, a row each. With `shrunkTo`, only that field's row shows, with Next and Done. */
export const SectorTable = memo(function SectorTable({
  shrunkTo,
}: {
  shrunkTo: AimCell | null;
}) {
  const { colors } = useAppTheme();
  const isNarrow = usePanelWidth() < 372;
  const inputs = useRef(
    new Map<AimCell | undefined, TextInputInstance | null>(),
  );

  function moveOn(from: AimCell) {
    const next = inputs.current.get(AIM_CELLS[AIM_CELLS.indexOf(from) + 1]);
    if (next) next.focus();
    else Keyboard.dismiss();
  }

  return (
    <View>
      {!shrunkTo && (
        <View aria-hidden style={[styles.row, styles.headings]}>
          {Object.values(COLUMNS).map(({ heading, share }) => (
            <Text
              key={heading}
              variant="bodySmall"
              numberOfLines={1}
              maxFontSizeMultiplier={isNarrow ? 1 : 1.2}
              style={[
                styles.heading,
                isNarrow && styles.small,
                { flex: share, color: colors.onSurfaceVariant },
              ]}
            >
              {heading}
            </Text>
          ))}
        </View>
      )}
      {SECTOR_LABELS.map((label) => (
        <SectorRow key={label} label={label} shrunkTo={shrunkTo}>
          {AIM_CELLS.filter((cell) => cell.label === label).map((cell) => (
            <SectorInput
              key={cell.field}
              cell={cell}
              ref={(input) => void inputs.current.set(cell, input)}
              onNext={() => moveOn(cell)}
            />
          ))}
        </SectorRow>
      ))}
      {shrunkTo && (
        <TypingBar cell={shrunkTo} onNext={() => moveOn(shrunkTo)} />
      )}
    </View>
  );
});

type SectorRowProps = {
  label: SectorLabel;
  shrunkTo: AimCell | null;
  children: ReactNode;
};

function SectorRow({ label, shrunkTo, children }: SectorRowProps) {
  const editor = useEditor();
  const visible = useDraft((draft) => draft.sectors[label].visible);
  const problem = useDraft((draft) => aimProblem(draft, label));
  const isTucked = shrunkTo !== null && shrunkTo.label !== label;
  return (
    // Never flattened, or untucking would re-parent the focused field and drop the keyboard.
    <View
      collapsable={false}
      aria-hidden={isTucked}
      style={isTucked && styles.tucked}
    >
      <View style={[styles.row, styles.fields]}>
        <SelectSectorChip label={label} text={label} />
        {children}
        <IconButton
          icon={visible ? "eye-outline" : "eye-off"}
          label={`${visible ? "Hide" : "Show"} ${label}`}
          style={styles.eye}
          onPress={() => editor.edit({ type: "toggleSector", label })}
        />
      </View>
      {!shrunkTo && <Problem text={problem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP },
  headings: {
    alignItems: "flex-end",
    paddingLeft: TOUCH_SIZE + GAP,
    paddingRight: TOUCH_SIZE - GAP,
  },
  heading: { marginHorizontal: -GAP, textAlign: "center" },
  small: { fontSize: 11 },
  fields: { paddingVertical: 3 },
  eye: { marginHorizontal: -GAP },
  // Still laid out, since a phone cannot move the focus to a field that is not.
  tucked: {
    position: "absolute",
    left: 0,
    right: 0,
    opacity: 0,
    pointerEvents: "none",
  },
});
