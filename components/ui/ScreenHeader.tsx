import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";
import { useLandscape } from "../../hooks/device/useDevice";
import { TOUCH_SIZE, useAppTheme } from "./theme";
import { IconButton } from "./IconButton";

type ScreenHeaderProps = {
  title: string;
  onBack?: (() => void) | undefined;
  /** At the end of the title's row. */
  action?: ReactNode;
  /** Under the title, or beside it in landscape. */
  children?: ReactNode;
};

export function ScreenHeader({
  title,
  onBack,
  action,
  children,
}: ScreenHeaderProps) {
  const { colors } = useAppTheme();
  const isLandscape = useLandscape();
  return (
    <SafeAreaView
      edges={["top", "left", "right"]}
      style={{ backgroundColor: colors.header }}
    >
      {useIsFocused() && <StatusBar style="light" />}
      <View style={[styles.header, isLandscape && styles.row]}>
        <View style={[styles.row, isLandscape && styles.fill]}>
          {onBack && (
            <IconButton
              icon="arrow-left"
              label="Back"
              color={colors.onHeader}
              onPress={onBack}
              style={styles.back}
            />
          )}
          <Text
            role="heading"
            variant="headlineSmall"
            numberOfLines={1}
            style={[styles.fill, { color: colors.onHeader }]}
          >
            {title}
          </Text>
          {action}
        </View>
        {children && (
          <View style={isLandscape ? styles.fill : styles.below}>
            {children}
          </View>
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 16, paddingVertical: 6 },
  row: { flexDirection: "row", alignItems: "center", minHeight: TOUCH_SIZE },
  fill: { flex: 1 },
  back: { marginLeft: -12 },
  below: { paddingTop: 4, paddingBottom: 10 },
});
