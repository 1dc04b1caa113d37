import * as v from 'valibot';
import { create } from 'zustand';
import type { When } from '../transit/clock';
import { inModeOrder, type Mode, type TimeKind } from '../transit/model';
import type { Query, Route } from '../transit/query';
import { storedStore } from './storedStore';
import { currentMinute } from './useNow';
import { useSettings } from './useSettings';

const endsSchema = v.object({ originId: v.optional(v.string()), destinationId: v.optional(v.string()) });
type Ends = v.InferOutput<typeof endsSchema>;
export type End = keyof Ends;

interface PlanForm extends Ends {
  when: When;
  kind: TimeKind;
  /** A saved route's modes. They stand in for the rider's own until an end is changed, and are not kept. */
  modes?: Mode[];
  /** The place that the destination was picked for. */
  placeName?: string;
  /** The ends that were filled in from the rider's location. They tell where the rider was, so they are not kept. */
  located: End[];
}

const lastEnds = storedStore<Ends>({ key: 'plan', version: 1, schema: endsSchema, initial: {} });

export const usePlanForm = create<PlanForm>(() => ({ when: 'now', kind: 'depart', located: [] }));

/** Call it once the records are read. */
export function restorePlanForm() {
  usePlanForm.setState({ ...lastEnds.getState(), ...usePlanForm.getInitialState() }, true);
}

function changeEnds(change: (form: PlanForm) => Partial<PlanForm>) {
  usePlanForm.setState(change);
  const form = usePlanForm.getState();
  const kept = (end: End) => (form.located.includes(end) ? undefined : form[end]);
  lastEnds.update(() => ({ originId: kept('originId'), destinationId: kept('destinationId') }));
}

const OTHER_END = { originId: 'destinationId', destinationId: 'originId' } as const;

export const setEnd = (end: End, id: string, placeName?: string) =>
  changeEnds(form => ({
    [end]: id,
    located: form.located.filter(other => other !== end),
    modes: undefined,
    placeName: end === 'destinationId' ? placeName : form.placeName,
  }));

export const setLocatedOrigin = (originId: string) =>
  changeEnds(({ located }) => ({ originId, located: [...located, 'originId'], modes: undefined }));

export const swapEnds = () =>
  changeEnds(form => ({
    originId: form.destinationId,
    destinationId: form.originId,
    located: form.located.map(end => OTHER_END[end]),
    placeName: undefined,
  }));

export const setWhen = (when: When, kind: TimeKind = 'depart') => usePlanForm.setState({ when, kind });

export function setModes(chosen: readonly Mode[]) {
  const modes = inModeOrder(chosen);
  if (usePlanForm.getState().modes) usePlanForm.setState({ modes });
  else useSettings.update(() => ({ enabledModes: modes }));
}

/** Fills the form with a saved route, to leave now. */
export function loadRoute({ originId, destinationId, modes }: Route) {
  const areOwn = inModeOrder(modes).join() === useSettings.getState().enabledModes.join();
  changeEnds(() => ({
    ...usePlanForm.getInitialState(),
    originId,
    destinationId,
    modes: areOwn ? undefined : inModeOrder(modes),
    placeName: undefined,
  }));
}

/** A query at the rider's own pace. */
export const queryFor = (
  { originId, destinationId, modes }: Route,
  when: When = 'now',
  kind: TimeKind = 'depart',
): Query => ({
  originId,
  destinationId,
  modes,
  kind: when === 'now' ? 'depart' : kind,
  at: when === 'now' ? currentMinute() : when,
  extra: useSettings.getState().extraMinutes,
});
