import { type ComponentType, createContext } from "react";

import type { Billing } from "@/lib/billing/billing";
import type { MapPicker } from "@/lib/map/map-picker";
import type { Push } from "@/lib/push/push";

/** The implementations that an entry point hands to `registerApp`. */
export interface Services {
  /** The server's origin. */
  apiUrl: string;
  billing: Billing;
  push: Push;
  /** Null where the build has no map. */
  MapPicker: MapPicker | null;
  /** Rendered below the sign-in form. */
  SignInAccessory?: ComponentType;
  /** Rendered at the end of the Me screen. */
  MeAccessory?: ComponentType;
}

export const ServicesContext = createContext<Services | null>(null);
