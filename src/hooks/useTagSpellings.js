import {api} from '../services/api';

/** Interests and event tags are lowercase. Returns them as the organization spells them: "ESG". */
export function useTagSpellings(tags) {
  // SessionEffects subscribes to the query, so that a list row does not refetch it as it mounts.
  const spellings = api.endpoints.getOrganization.useQueryState().data?.interestTags ?? [];

  return tags.map(tag => spellings.find(spelling => spelling.toLowerCase() === tag) ?? tag);
}
