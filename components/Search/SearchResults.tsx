import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import type { SearchOutcome } from "../../hooks/map/usePlaceSearch";
import type { Place } from "../../types/geo";
import { Popover } from "../Map/Popover";
import { ListRow } from "../ui/ListRow";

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
        <ListRow
          key={index}
          icon="map-marker-outline"
          label={place.label}
          onPress={() => onPick(place)}
        />
      ))}
    </Popover>
  );
}

const styles = StyleSheet.create({
  message: { padding: 6 },
});
