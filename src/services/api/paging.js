/** Defines an infinite query over `{items, nextCursor}` pages. `pathTemplate` is OpenAPI's. */
export function definePagedEndpoint(pathTemplate, tags) {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: lastPage => lastPage.nextCursor,
    },
    query({queryArg, pageParam}) {
      const params = {...queryArg, cursor: pageParam};
      const url = pathTemplate.replace(/\{(\w+)\}/g, (placeholder, snakeCaseName) => {
        const name = snakeCaseName.replace(/_(\w)/g, (match, letter) => letter.toUpperCase());
        delete params[name];
        return encodeURIComponent(queryArg[name]);
      });
      return {url, params};
    },
    providesTags: tags,
  };
}
