import { createContext } from "react";

/** The `{ isRefreshing, onRefresh }` of the list that an EmptyState replaces. */
const RefreshContext = createContext(undefined);

export default RefreshContext;
