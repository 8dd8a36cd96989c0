/** What a screen needs to know of a query. */
export interface Loadable<T> {
  data?: T;
  isError: boolean;
  refetch(): unknown;
}
