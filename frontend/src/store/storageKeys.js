export const listStorageKeys = async (storage, prefix) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
