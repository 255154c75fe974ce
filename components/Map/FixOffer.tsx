import { useState } from "react";
import { useEditor } from "../../providers/EditorProvider";
import { useSettings } from "../../providers/SettingsProvider";
import type { Fix } from "../../types/geo";
import { formatCoordinates } from "../../utils/geo/formatCoordinates";
import { formatAccuracy } from "../../utils/geo/units";
import { Dialog } from "../ui/Dialog";
import { CalloutCard } from "./CalloutCard";

const CONFIRM_ABOVE_M = 15;

const errorM = (fix: Fix) => fix.accuracyM ?? Infinity;
const isSharp = (fix: Fix) => errorM(fix) <= CONFIRM_ABOVE_M;

/** Offers the current fix as the tower centre, and asks first if it is rough. The question goes with the signal. */
export function FixOffer({ fix }: { fix: Fix }) {
  const editor = useEditor();
  const { units } = useSettings().settings;
  /** The best fix since the question opened, which is the one that it shows and Use it takes. */
  const [offered, setOffered] = useState<Fix | null>(null);
  if (offered && offered !== fix && errorM(fix) <= errorM(offered))
    setOffered(fix);
  const accuracyOf = ({ accuracyM }: Fix) => formatAccuracy(accuracyM, units);
  const close = () => setOffered(null);

  function place(at: Fix) {
    close();
    editor.placeTower(at);
  }

  return (
    <>
      <CalloutCard
        title={`Your position, ${accuracyOf(fix)}`}
        detail={formatCoordinates(fix)}
        actions={[
          {
            label: "Set as tower centre",
            emphasis: "main",
            onPress: () => (isSharp(fix) ? place(fix) : setOffered(fix)),
          },
        ]}
      />
      {offered && (
        <Dialog
          title={
            isSharp(offered) ? "Use this better fix?" : "Use this rough fix?"
          }
          text={
            isSharp(offered)
              ? `A better fix (${accuracyOf(offered)}) has arrived, and every sector line would be off by no more. Use it now, or wait for one that is better still.`
              : `This fix is rough (${accuracyOf(offered)}), and every sector line would be off by as much. Wait for a better one, or drag the pin afterwards.`
          }
          onDismiss={close}
          actions={[
            { label: "Wait", onPress: close },
            {
              label: "Use it",
              emphasis: "main",
              onPress: () => place(offered),
            },
          ]}
        />
      )}
    </>
  );
}
