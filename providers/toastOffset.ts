import { create } from "zustand";

/** How far toasts must move down to keep off the map's notices. */
export const useToastOffset = create(() => 0);
