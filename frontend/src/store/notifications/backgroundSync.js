export const runBackgroundSync = async () => {};
