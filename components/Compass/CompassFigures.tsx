import { StyleSheet, View } from "react-native";
import { useReading } from "../../providers/aimingContext";
import { useAppTheme } from "../ui/theme";
import type { Target, Warning } from "../../types/heading";
import {
  differenceDeg,
  formatDeclination,
  formatDifference,
} from "../../utils/heading/guidance";
import { azimuthText, Figure } from "../Aim/Figure";
import { Card } from "../ui/Card";

const useWarning = (warning: Warning) =>
  useReading(({ warnings }) => warnings.includes(warning));

export function CompassFigures({ target }: { target: Target | null }) {
  const { colors } = useAppTheme();
  return (
    <Card style={styles.card}>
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
          caption="Target"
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
      <View style={[styles.rule, { backgroundColor: colors.outlineVariant }]} />
      <WarningStrip />
    </Card>
  );
}

function WarningStrip() {
  const isUnstable = useWarning("unstable");
  const mustCalibrate = useWarning("calibrate");
  return (
    <View style={styles.row}>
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
        caption="Field"
        isWarning={useWarning("interference")}
        value={({ fieldUT }) =>
          fieldUT === null ? null : `${Math.round(fieldUT)} µT`
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 4 },
  row: { flexDirection: "row", gap: 2 },
  rule: { height: 1, marginHorizontal: 8 },
});
