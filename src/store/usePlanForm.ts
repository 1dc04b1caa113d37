import * as v from 'valibot';
import { create } from 'zustand';
import type { When } from '../transit/clock';
import { storedStore } from './storedStore';
import { useSettings } from './useSettings';
import { inModeOrder, type Mode } from '../transit/model';
import type { Route } from '../transit/planner';

const endsSchema = v.object({ originId: v.optional(v.string()), destinationId: v.optional(v.string()) });
type Ends = v.InferOutput<typeof endsSchema>;
export type End = keyof Ends;

interface PlanForm extends Ends {
  when: When;
  /** The ends that were filled in from the rider's location. They tell where the rider was, so they are not kept. */
  located: End[];
}

const lastEnds = storedStore<Ends>({ key: 'plan', version: 1, schema: endsSchema, initial: {} });

export const usePlanForm = create<PlanForm>(() => ({ when: 'now', located: [] }));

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

export const setEnd = (end: End, id: string) =>
  changeEnds(({ located }) => ({ [end]: id, located: located.filter(other => other !== end) }));

export const setLocatedOrigin = (originId: string) =>
  changeEnds(({ located }) => ({ originId, located: [...located, 'originId'] }));

export const swapEnds = () =>
  changeEnds(form => ({
    originId: form.destinationId,
    destinationId: form.originId,
    located: form.located.map(end => OTHER_END[end]),
  }));

export const setWhen = (when: When) => usePlanForm.setState({ when });

export const setModes = (modes: readonly Mode[]) =>
  useSettings.update(() => ({ enabledModes: inModeOrder(modes) }));

/** Fills the form with a route, to leave now. */
export function loadRoute({ originId, destinationId, modes }: Route) {
  changeEnds(() => ({ originId, destinationId, when: 'now', located: [] }));
  setModes(modes);
}
