import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/createServices';
import { recordsApi } from './recordsApi';
import {
  sliceChanged,
  sliceReducer,
  sliceSources,
  type SliceReducers,
  type SliceStates,
} from './slices';

export type RootState = SliceStates & {
  records: ReturnType<typeof recordsApi.reducer>;
};
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** The store follows the services for as long as they both live. */
export function createStore(services: Services): AppStore {
  const sources = Object.entries(sliceSources(services));
  const slices = Object.fromEntries(
    sources.map(([name, source]) => [name, sliceReducer(name, source.get())]),
  );
  const store = configureStore({
    reducer: { ...(slices as SliceReducers), records: recordsApi.reducer },
    middleware: defaults =>
      // The development checks walk every cached list on each action.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(recordsApi.middleware),
    // By default a query's result would wait for the next frame.
    enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
  });

  for (const [name, source] of sources) {
    source.subscribe((value: unknown) =>
      store.dispatch(sliceChanged({ name, value })),
    );
  }
  services.records.onChange(({ kinds }) =>
    store.dispatch(recordsApi.util.invalidateTags([...kinds])),
  );
  return store;
}
