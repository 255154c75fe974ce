import {
  TextInput,
  type GestureResponderEvent,
  type ViewProps,
} from "react-native";
import { tapGuard } from "../../services/tapGuard";

const touchOf = ({ nativeEvent }: GestureResponderEvent) => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
  timeMs: nativeEvent.timestamp,
});

const WATCH: ViewProps = {
  // A touch that the root claims reaches no control.
  onStartShouldSetResponderCapture(event) {
    const isIgnored = tapGuard.land(touchOf(event));
    // A double tap in the field being typed in selects a word.
    if (!isIgnored && event.target === TextInput.State.currentlyFocusedInput())
      tapGuard.allowRepeat();
    return isIgnored;
  },
  // No control wanted this touch. It may be on the map, which tells its own taps from pans.
  onStartShouldSetResponder() {
    tapGuard.allowRepeat();
    return false;
  },
  onTouchEndCapture: (event) => tapGuard.lift(touchOf(event)),
};

/** Props for the root view, which show every touch to `tapGuard` and drop those that it ignores. */
export const useTapWatch = () => WATCH;
