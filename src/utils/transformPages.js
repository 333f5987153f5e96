/** Returns the `data` of an infinite query as one page that holds `transformItems(items)`. */
export function transformPages(data, transformItems) {
  return data && {pages: [{items: transformItems(data.pages.flatMap(page => page.items))}]};
}
