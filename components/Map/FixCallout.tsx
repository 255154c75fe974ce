import { useState } from "react";
import { usePlaceActions } from "../../hooks/map/usePlaceActions";
import { useDraft, useEditorState } from "../../providers/EditorProvider";
import { useSettings } from "../../providers/SettingsProvider";
import type { Fix } from "../../types/geo";
import { describeStanding } from "../../utils/bearings/standing";
import { formatCoordinates } from "../../utils/geo/formatCoordinates";
import { formatAccuracy } from "../../utils/geo/units";
import { Dialog } from "../ui/Dialog";
import { CalloutCard, useSmallMap } from "./CalloutCard";

const CONFIRM_ABOVE_M = 15;

const errorM = (fix: Fix) => fix.accuracyM ?? Infinity;
const isSharp = (fix: Fix) => errorM(fix) <= CONFIRM_ABOVE_M;

/** Says where the user stands and offers the fix, but asks first if it is rough. The question goes with the signal. */
export function FixCallout({ fix }: { fix: Fix }) {
  const { asTower, forTool } = usePlaceActions();
  const action = forTool ?? asTower;
  const { units } = useSettings().settings;
  /** The best fix since the question opened, which is the one that it shows and Use it takes. */
  const [offered, setOffered] = useState<Fix | null>(null);
  if (offered && offered !== fix && errorM(fix) <= errorM(offered))
    setOffered(fix);
  const accuracyOf = ({ accuracyM }: Fix) => formatAccuracy(accuracyM, units);
  const close = () => setOffered(null);

  const take = (point: Fix) => action.take({ kind: "fix", point });

  const standing = useDraft((draft) => describeStanding(draft, fix, units));
  // A small map has room for all the figures or for the button, and a locked site is there to be read.
  const isLocked = useEditorState(
    ({ locked, mode }) => locked && mode.kind === "idle",
  );
  const isSmall = useSmallMap();
  const hasButton = !(isSmall && isLocked);
  const figures = isSmall && hasButton ? standing?.split("\n")[0] : standing;

  return (
    <>
      <CalloutCard
        title={`Your position, ${accuracyOf(fix)}`}
        detail={forTool ? undefined : (figures ?? formatCoordinates(fix))}
        actions={
          hasButton
            ? [
                {
                  label: action.label,
                  emphasis: isLocked ? "tonal" : "main",
                  onPress: () =>
                    isSharp(fix) || !action.misplaces
                      ? take(fix)
                      : setOffered(fix),
                },
              ]
            : []
        }
      />
      {offered && (
        <Dialog
          title={
            isSharp(offered) ? "Use this better fix?" : "Use this rough fix?"
          }
          text={
            isSharp(offered)
              ? `A better fix (${accuracyOf(offered)}) has arrived, and ${action.misplaces} would be off by no more. Use it now, or wait for one that is better still.`
              : `This fix is rough (${accuracyOf(offered)}), and ${action.misplaces} would be off by as much. Wait for a better one, or correct it on the map afterwards.`
          }
          onDismiss={close}
          actions={[
            { label: "Wait", onPress: close },
            {
              label: "Use it",
              emphasis: "main",
              onPress() {
                close();
                take(offered);
              },
            },
          ]}
        />
      )}
    </>
  );
}
