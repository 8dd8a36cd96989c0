import { createAction, type Reducer } from '@reduxjs/toolkit';
import type { Services } from '../services/createServices';

/** The values that have a slice. Their rules and storage belong to the services. */
export interface SliceSources {
  settings: Services['settings']['state'];
  timer: Services['timer']['state'];
  alertsDenied: Services['timer']['alerts']['denied'];
  entitlement: Services['premium']['state'];
  calendar: Services['calendar']['state'];
  sync: Services['sync']['state'];
}

export const sliceSources = (services: Services): SliceSources => ({
  settings: services.settings.state,
  timer: services.timer.state,
  alertsDenied: services.timer.alerts.denied,
  entitlement: services.premium.state,
  calendar: services.calendar.state,
  sync: services.sync.state,
});

export type SliceStates = {
  [Name in keyof SliceSources]: ReturnType<SliceSources[Name]['get']>;
};

export type SliceReducers = {
  [Name in keyof SliceStates]: Reducer<SliceStates[Name]>;
};

export const sliceChanged = createAction<{ name: string; value: unknown }>(
  'slice/changed',
);

export const sliceReducer =
  (name: string, initial: unknown): Reducer =>
  (state = initial, action) =>
    sliceChanged.match(action) && action.payload.name === name
      ? action.payload.value
      : state;
