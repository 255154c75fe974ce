import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import type { SearchOutcome } from "../../hooks/map/usePlaceSearch";
import { useAppTheme } from "../ui/theme";
import type { Place } from "../../types/geo";
import { Popover } from "../Map/Popover";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

type SearchResultsProps = SearchOutcome & {
  onPick: (place: Place) => void;
  onClose: () => void;
};

export function SearchResults({
  message,
  places,
  onPick,
  onClose,
}: SearchResultsProps) {
  const { colors } = useAppTheme();
  return (
    <Popover onClose={onClose}>
      {message && (
        <Text
          role="alert"
          aria-live="polite"
          variant="bodyMedium"
          style={styles.message}
        >
          {message}
        </Text>
      )}
      {places.map((place, index) => (
        <Touchable
          key={index}
          aria-label={place.label}
          style={styles.place}
          onPress={() => onPick(place)}
        >
          <Icon name="map-marker-outline" size={20} color={colors.primary} />
          <Text variant="labelLarge" style={styles.label}>
            {place.label}
          </Text>
        </Touchable>
      ))}
    </Popover>
  );
}

const styles = StyleSheet.create({
  message: { padding: 6 },
  place: { flexDirection: "row", alignItems: "center", gap: 6, padding: 4 },
  label: { flex: 1 },
});
