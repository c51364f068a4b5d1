import { use } from "react";

import { type Services, ServicesContext } from "@/lib/services";

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesContext provider");
  return services;
}
