import { type ComponentType, createContext } from "react";

/** The implementations that an entry point hands to `registerApp`. */
export interface Services {
  /** Rendered below the sign-in form. */
  SignInAccessory?: ComponentType;
  /** Rendered at the end of the Me screen. */
  MeAccessory?: ComponentType;
}

export const ServicesContext = createContext<Services | null>(null);
