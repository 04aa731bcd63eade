import { createContext } from "react";

/** Provides a node, such as the offline banner, that every Screen renders under its header. */
const ScreenBannerContext = createContext(null);

export default ScreenBannerContext;
