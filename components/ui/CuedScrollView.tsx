import { useRef, useState } from "react";
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from "react-native";
import { Icon } from "./Icon";
import { SHADOW, useAppTheme } from "./theme";

/** The content's own padding may lie out of sight. */
const SLACK = 12;

/** Shows an arrow while there is more below, since a phone hides its scroll bar. */
export function CuedScrollView(props: ScrollViewProps) {
  const { colors } = useAppTheme();
  const sizes = useRef({ top: 0, shown: Infinity, content: 0 });
  const [hasMore, setHasMore] = useState(false);

  function note(change: Partial<typeof sizes.current>) {
    const { top, shown, content } = Object.assign(sizes.current, change);
    setHasMore(content - top - shown > SLACK);
  }

  return (
    <View collapsable={false} style={styles.frame}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) =>
          note({ shown: nativeEvent.layout.height })
        }
        onContentSizeChange={(_width, content) => note({ content })}
        onScroll={({ nativeEvent }) =>
          note({ top: nativeEvent.contentOffset.y })
        }
        {...props}
      />
      {hasMore && (
        <View
          testID="more below"
          style={[styles.cue, { backgroundColor: colors.primary }]}
        >
          <Icon name="chevron-down" size={18} color={colors.onPrimary} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  cue: {
    position: "absolute",
    bottom: 2,
    alignSelf: "center",
    paddingHorizontal: 12,
    borderRadius: 9,
    boxShadow: SHADOW,
    pointerEvents: "none",
  },
});
