import {baseApi} from './baseApi';
import {DEPENDENT_TAGS} from './cacheTags';

export * from './generated/endpoints';
export * from './generated/pagedEndpoints';

function addDependentTags(definition) {
  definition.invalidatesTags = definition.invalidatesTags?.flatMap(includeDependentTags);
}

function includeDependentTags(tag) {
  return [tag, ...(DEPENDENT_TAGS[tag] ?? [])];
}

export const api = baseApi.enhanceEndpoints({
  addTagTypes: Object.values(DEPENDENT_TAGS).flat(),
  endpoints: Object.fromEntries(
    Object.keys(baseApi.endpoints).map(name => [name, addDependentTags]),
  ),
});

/** Refetches what a mutation with `tag` would, after an upload, an outbox entry or a socket frame. */
export function invalidateTag(tag) {
  return api.util.invalidateTags(includeDependentTags(tag));
}
