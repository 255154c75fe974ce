import {
  createContext,
  use,
  useRef,
  type ReactNode,
  type RefObject,
} from "react";
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewInstance,
  type ViewInstance,
} from "react-native";
import { SafeAreaView, type Edge } from "react-native-safe-area-context";
import { useAppTheme } from "../ui/theme";
import { TextField, type TextFieldProps } from "./TextField";

const CLEARANCE = 12;

type FieldRef = RefObject<ViewInstance | null>;

const FocusContext = createContext<
  (field: FieldRef, hasFocus: boolean) => void
>(() => {});

type ScrollingFormProps = {
  /** The sides on which the form meets the edge of the screen. */
  edges: Edge[];
  children: ReactNode;
};

/** Keeps the focused `ScrollingField` and its error in view, which iOS does not do when a keyboard shortens the form. */
export function ScrollingForm({ edges, children }: ScrollingFormProps) {
  const scroll = useRef<ScrollViewInstance>(null);
  const content = useRef<ViewInstance>(null);
  const focused = useRef<FieldRef>(null);
  const shown = useRef({ top: 0, height: 0 });

  function reveal() {
    if (!content.current) return;
    focused.current?.current?.measureLayout(
      content.current,
      (_x, top, _width, height) => {
        const gap = Math.max(
          0,
          Math.min(CLEARANCE, (shown.current.height - height) / 2),
        );
        const least = top + height + gap - shown.current.height;
        const y = Math.min(top - gap, Math.max(least, shown.current.top));
        if (y !== shown.current.top)
          scroll.current?.scrollTo({ y, animated: false });
      },
    );
  }

  function follow(field: FieldRef, hasFocus: boolean) {
    // The next field's focus may come before this one's blur.
    if (hasFocus || focused.current === field)
      focused.current = hasFocus ? field : null;
    reveal();
  }

  return (
    <ScrollView
      ref={scroll}
      testID="form"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        shown.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        shown.current.height = nativeEvent.layout.height;
        reveal();
      }}
      onContentSizeChange={reveal}
    >
      <View ref={content} collapsable={false}>
        <SafeAreaView edges={edges} style={styles.column}>
          <FocusContext value={follow}>{children}</FocusContext>
        </SafeAreaView>
      </View>
    </ScrollView>
  );
}

export function ScrollingField({
  onBlur,
  ...props
}: Omit<TextFieldProps, "onFocus" | "onBlur"> & { onBlur: () => void }) {
  const follow = use(FocusContext);
  const field = useRef<ViewInstance>(null);
  return (
    <View ref={field} collapsable={false}>
      <TextField
        keyboardAppearance={useAppTheme().dark ? "dark" : "light"}
        {...props}
        onFocus={() => follow(field, true)}
        onBlur={() => {
          follow(field, false);
          onBlur();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 760,
    gap: 12,
    padding: 14,
  },
});
