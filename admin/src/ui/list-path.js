/** The path of a `ResourceList` with `filter` applied. */
export const getListPath = (resource, filter) =>
  `/${resource}?${new URLSearchParams({ filter: JSON.stringify(filter) })}`;
