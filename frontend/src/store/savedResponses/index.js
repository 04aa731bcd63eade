import { registerRecordPersistence } from "../recordPersistence";
import { responsesLoaded, savedResponsesSlice, selectResponsesByKey } from "./slice";

const registerListeners = (startListening) =>
    registerRecordPersistence(startListening, {
        name: savedResponsesSlice.name,
        selectRecords: selectResponsesByKey,
        recordsLoaded: responsesLoaded,
    });

export const savedResponsesFeature = { slices: [savedResponsesSlice], registerListeners };
