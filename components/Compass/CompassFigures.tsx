import { StyleSheet, View } from "react-native";
import type { AimingTask } from "../../hooks/aiming/useAim";
import { useReading } from "../../providers/aimingContext";
import { useAppTheme } from "../ui/theme";
import type { Target, Warning } from "../../types/heading";
import {
  differenceDeg,
  formatDeclination,
  formatDifference,
} from "../../utils/heading/guidance";
import { CorrectButton, SightingButtons } from "../Aim/CorrectionButtons";
import { azimuthText, Figure } from "../Aim/Figure";
import { Card } from "../ui/Card";

const useWarning = (warning: Warning) =>
  useReading(({ warnings }) => warnings.includes(warning));

export function CompassFigures({ aim, sighting }: AimingTask) {
  const { colors } = useAppTheme();
  return (
    <Card style={styles.card}>
      {sighting?.prompt ? (
        <SightingButtons {...sighting} />
      ) : (
        <Headings target={aim.target} />
      )}
      <View style={[styles.rule, { backgroundColor: colors.outlineVariant }]} />
      <View style={styles.row}>
        <WarningStrip />
        {sighting && !sighting.prompt && <CorrectButton {...sighting} />}
      </View>
    </Card>
  );
}

function Headings({ target }: { target: Target | null }) {
  return (
    <View style={styles.row}>
      <Figure
        caption="Magnetic"
        value={({ magneticDeg }) => azimuthText(magneticDeg)}
      />
      <Figure
        caption="Declination"
        value={({ declinationDeg }) =>
          declinationDeg === null ? null : formatDeclination(declinationDeg)
        }
      />
      <Figure
        caption="True target"
        value={() => azimuthText(target?.azimuthDeg ?? null)}
      />
      <Figure
        caption="Difference"
        value={({ trueDeg }) =>
          target && trueDeg !== null
            ? formatDifference(differenceDeg(target.azimuthDeg, trueDeg))
            : null
        }
      />
    </View>
  );
}

function WarningStrip() {
  const isUnstable = useWarning("unstable");
  const mustCalibrate = useWarning("calibrate");
  return (
    <>
      <Figure
        caption="Stability"
        isWarning={isUnstable}
        value={({ gap }) => (gap ? null : isUnstable ? "Poor" : "Steady")}
      />
      <Figure
        caption="Calibration"
        isWarning={mustCalibrate}
        value={({ accuracy }) =>
          mustCalibrate ? "Poor" : accuracy === null ? null : "Good"
        }
      />
      <Figure
        caption="Interference"
        isWarning={useWarning("interference")}
        value={({ fieldUT }) =>
          fieldUT === null ? null : `${Math.round(fieldUT)} µT`
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: 4 },
  row: { flexDirection: "row", gap: 2 },
  rule: { height: 1, marginHorizontal: 8 },
});
