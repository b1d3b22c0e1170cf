import { createContext, useContext } from "react";

export const GatewayContext = createContext(null);

export function useGateways() {
  return useContext(GatewayContext);
}
