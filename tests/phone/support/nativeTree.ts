import { screen } from "@testing-library/react-native";
import { Component } from "react";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";
import type { TestInstance } from "test-renderer";
import { focus } from "../../doubles/textInput";

// A phone flattens a plain View away. When a View starts or stops being plain, all that is in it
// leaves the window and comes back, which drops the keyboard and restarts a map, camera or screen.

/** The events that count: those of `ViewEvents`, in React Native's propsConversions.h. */
const VIEW_EVENT = /^on(Click|Touch|.*Pointer|.*Responder)/;

const isSet = (value: unknown, plain?: string) =>
  Array.isArray(value) ? value.length > 0 : Boolean(value) && value !== plain;

/** What becomes of a View's children: `formsStackingContext` in ViewShadowNode.cpp, after View.js. */
function mountingOf(props: ViewProps) {
  const style = StyleSheet.flatten(props.style) ?? {};
  // sliceChildShadowNodeViewPairs.cpp
  if (style.display === "none" && Platform.OS === "ios") return "unmounted";
  const pointerEvents = style.pointerEvents ?? props.pointerEvents;
  const holdsChildren =
    props.collapsable === false ||
    pointerEvents === "none" ||
    pointerEvents === "box-only" ||
    (style.opacity ?? 1) !== 1 ||
    (style.zIndex !== undefined && style.position !== "static") ||
    style.display === "none" ||
    isSet(style.overflow, "visible") ||
    isSet(style.shadowColor, "transparent") ||
    isSet(style.cursor, "auto") ||
    isSet(style.mixBlendMode, "normal") ||
    isSet(style.isolation, "auto") ||
    isSet(props.importantForAccessibility, "auto") ||
    [
      props.id ?? props.nativeID,
      props.accessible,
      props["aria-hidden"] ?? props.accessibilityElementsHidden,
      props.accessibilityViewIsModal,
      props.removeClippedSubviews,
      style.transform,
      style.filter,
      Platform.OS === "android" && style.elevation,
    ].some((value) => isSet(value)) ||
    Object.entries(props).some(([key, value]) => value && VIEW_EVENT.test(key));
  return holdsChildren ? "native" : "flattened";
}

function fragileName(element: TestInstance) {
  if (element === focus.field())
    return `The focused field (${element.props["aria-label"]})`;
  if (element.type === "RNSScreenStack") return "The navigator";
  const { testID } = element.props;
  return testID === "map" || testID === "camera" ? `The ${testID}` : null;
}

function isInside({ parent }: TestInstance, view: Component): boolean {
  if (!parent) return false;
  return (
    parent.unstable_fiber?.return?.stateNode === view || isInside(parent, view)
  );
}

const fragileIn = (view: Component) =>
  screen.container.queryAll(
    (element) => fragileName(element) !== null && isInside(element, view),
  );

const moves: string[] = [];

/** What has changed native parent since the last call. */
export const takeMoves = () => moves.splice(0);

/** Jest's View is a class, so each one can report its own change, and no tree is walked until then. */
export function watchNativeParents() {
  type Change = { words: string; inside: TestInstance[] } | null;
  Object.assign(View.prototype, {
    getSnapshotBeforeUpdate(this: Component, before: ViewProps): Change {
      const [from, to] = [before, this.props].map(mountingOf);
      // Until its first render has ended, the test has no screen.
      if (from === to || screen.isDetached) return null;
      return { words: `from ${from} to ${to}`, inside: fragileIn(this) };
    },
    componentDidUpdate(this: Component, _: never, __: never, change: Change) {
      if (!change?.inside.length) return;
      for (const element of fragileIn(this)) {
        if (change.inside.includes(element))
          moves.push(
            `${fragileName(element)} is in a View that went ${change.words}`,
          );
      }
    },
  });
}
