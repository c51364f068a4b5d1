import { createContext } from "react";

/** The element of the wide web header that receives a ScreenTitle's accessory. */
export const TitleSlotContext = createContext<HTMLElement | null>(null);
