import { getAffectedTags } from "./cacheTags";
import { api } from "./generated/endpoints";

// A generated mutation invalidates only its own tag.
const addDependentTags = (definition) => {
    if (Array.isArray(definition.invalidatesTags)) {
        definition.invalidatesTags = getAffectedTags(definition.invalidatesTags);
    }
};

api.enhanceEndpoints({
    endpoints: Object.fromEntries(
        Object.keys(api.endpoints).map((name) => [name, addDependentTags]),
    ),
});

export * from "./generated/endpoints";
