import type { LiveActivity } from '../src/ports/LiveActivity';
import type { Widgets } from '../src/ports/Widgets';
import { replyTo } from './reply';
import NativeFurrowWidgets from './specs/NativeFurrowWidgets';

export const widgets: Widgets = {
  publish: snapshot =>
    replyTo(NativeFurrowWidgets.publishSnapshot(JSON.stringify(snapshot))),
};

export const liveActivity: LiveActivity = {
  show: content =>
    replyTo(NativeFurrowWidgets.showActivity(JSON.stringify(content))),
  end: () => replyTo(NativeFurrowWidgets.endActivity()),
};
