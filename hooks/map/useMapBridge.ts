import { useEffect, useEffectEvent, useRef } from "react";
import { useMapLink, useMapState } from "../../providers/mapLink";
import type { FromPage, MessageOf, ToPage } from "../../types/mapMessages";
import type { Changes, ItemRef, Overlays } from "../../types/overlays";
import { changesBetween } from "../../utils/changesBetween";

type ItemGroup = ItemRef["group"];

export function useMapEvent<Type extends FromPage["type"]>(
  type: Type,
  handle: (message: MessageOf<Type>) => void,
) {
  const link = useMapLink();
  const onMessage = useEffectEvent((message: FromPage) => {
    if (message.type === type) handle(message as MessageOf<Type>);
  });
  useEffect(() => link.listen((message) => onMessage(message)), [link]);
}

/** Keeps the page told of a small piece of state: when it changes, and each time the page starts. */
export function useMapMessage(message: ToPage | null) {
  const link = useMapLink();
  const pageStarts = useMapState((state) => state.pageStarts);
  const content = JSON.stringify(message);
  const post = useEffectEvent(() => message && link.post(message));
  useEffect(() => {
    if (pageStarts > 0) post();
  }, [content, pageStarts]);
}

/** Draws a small overlay for as long as the caller is mounted. */
export function useMapOverlay<Group extends Exclude<keyof Overlays, ItemGroup>>(
  group: Group,
  overlay: Required<Overlays>[Group],
) {
  const link = useMapLink();
  useMapMessage({ type: "setOverlays", [group]: overlay });
  useEffect(
    () => () => link.post({ type: "setOverlays", [group]: null }),
    [link, group],
  );
}

type ItemOf<Group extends keyof Overlays> =
  Required<Overlays>[Group] extends Changes<infer Item> ? Item : never;

/** Draws a many-item group, sending only the items that changed, and of those only what `toOverlay` keeps. */
export function useMapItems<
  Group extends ItemGroup,
  Item extends { id: string },
>(
  group: Group,
  items: readonly Item[],
  toOverlay: (item: Item) => ItemOf<Group>,
) {
  const link = useMapLink();
  const pageStarts = useMapState((state) => state.pageStarts);
  const drawn = useRef<{ pageStarts: number; items: readonly Item[] }>({
    pageStarts: 0,
    items: [],
  });

  useEffect(() => {
    if (pageStarts === 0) return;
    const { put, remove } = changesBetween(
      drawn.current.pageStarts === pageStarts ? drawn.current.items : [],
      items,
    );
    drawn.current = { pageStarts, items };
    if (put.length + remove.length > 0)
      link.post({
        type: "setOverlays",
        [group]: { put: put.map(toOverlay), remove },
      });
  }, [link, group, items, toOverlay, pageStarts]);
}
