import { createContext } from "react";

/** A function that scrolls the enclosing FormScreen to a view; null outside one. */
export const FormScrollContext = createContext(null);
