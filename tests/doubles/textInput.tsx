import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type ElementType,
  type Ref,
} from "react";
import {
  DeviceEventEmitter,
  Dimensions,
  Keyboard,
  Platform,
  type TextInputProps,
} from "react-native";
import type { TestInstance } from "test-renderer";

// Stands in for React Native's TextInput, whose Jest mock cannot take the focus, and for the keyboard.

const Host = "TextInput" as ElementType;

let focused: TestInstance | null = null;

function tell(field: TestInstance | null, event: "onFocus" | "onBlur") {
  field?.props[event]?.({ nativeEvent: {} });
}

/** iOS announces the keyboard before it moves; Android only after. */
export const KEYBOARD_TENSES =
  Platform.OS === "ios" ? ["Will", "Did"] : ["Did"];

export function announceKeyboard(event: string, height = 300) {
  const { width, height: bottom } = Dimensions.get("window");
  DeviceEventEmitter.emit(`keyboard${event}`, {
    endCoordinates: { screenX: 0, screenY: bottom - height, width, height },
  });
}

export const focus = {
  field: () => focused,
  /** The phone moves the focus, and the function returned tells JavaScript. */
  move(field: TestInstance | null) {
    const last = focused;
    focused = field;
    return () => {
      if (last === field) return;
      tell(last, "onBlur");
      tell(field, "onFocus");
    };
  },
  /** The keyboard goes with the focus, and is the first to say so. */
  drop() {
    const tellBlur = focus.move(null);
    const tenses = Keyboard.isVisible() ? KEYBOARD_TENSES : [];
    if (tenses.includes("Will")) announceKeyboard("WillHide");
    tellBlur();
    if (tenses.includes("Did")) announceKeyboard("DidHide");
  },
};

/** The part of React Native's own record that `Keyboard` and `ScrollView` use. */
export const TextInputState = {
  currentlyFocusedInput: focus.field,
  blurTextInput: (field: TestInstance | null) =>
    field && field === focused && focus.drop(),
};

export function TextInput({
  ref,
  ...props
}: TextInputProps & { ref: Ref<unknown> }) {
  const host = useRef<TestInstance>(null);
  const takeFocus = () => focus.move(host.current)();
  useImperativeHandle(ref, () => ({
    focus: takeFocus,
    blur: () => TextInputState.blurTextInput(host.current),
    isFocused: () => focused === host.current,
  }));

  const onMount = useEffectEvent(() => props.autoFocus && takeFocus());
  useEffect(() => {
    const field = host.current;
    onMount();
    return () => {
      if (focused !== field) return;
      // A field that is gone hears of no blur.
      focused = null;
      focus.drop();
    };
  }, []);

  return <Host {...props} ref={host} />;
}
TextInput.State = TextInputState;
