/** Left to itself, iOS 26 goes back on a rightward drag anywhere, such as half of a pinch. */
export const STACK_OPTIONS = {
  headerShown: false,
  fullScreenGestureEnabled: false,
};
