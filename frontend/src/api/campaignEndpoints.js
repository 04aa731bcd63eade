export * from "./bulkWriteEndpoints";
