import { useEffect, useState } from 'react';
import { FAULTS, TARGETS, type Behaviour } from '../server/behaviour';
import { Select, Toggle } from './controls';

const POLL_MS = 1000;
const LABELS = { manifest: 'Manifest', dataset: 'Dataset', map: 'Map', feedback: 'Feedback' };

interface Report {
  behaviour: Behaviour;
  posted: unknown[];
}

async function control(behaviour?: Behaviour): Promise<Report> {
  const change = behaviour && { method: 'POST', body: JSON.stringify(behaviour) };
  return (await fetch(`${window.standInAddress}/control`, change)).json();
}

export function ServerControls() {
  const [report, setReport] = useState<Report>();
  useEffect(() => {
    const poll = () => control().then(setReport);
    const timer = setInterval(poll, POLL_MS);
    poll();
    return () => clearInterval(timer);
  }, []);
  if (!report) return null;

  const { behaviour, posted } = report;
  const set = (change: Partial<Behaviour>) => control({ ...behaviour, ...change }).then(setReport);
  return (
    <fieldset>
      <legend>Stand-in server</legend>
      <button onClick={() => set({ datasetRelease: behaviour.datasetRelease + 1 })}>
        Publish a newer dataset ({behaviour.datasetRelease} so far)
      </button>
      <button onClick={() => set({ mapRelease: behaviour.mapRelease + 1 })}>
        Publish a newer map ({behaviour.mapRelease} so far)
      </button>
      <Toggle
        label="Dataset needs a newer app"
        value={behaviour.newerFormat}
        onChange={newerFormat => set({ newerFormat })}
      />
      <label>
        Times confirmed on
        <input
          type="date"
          defaultValue={behaviour.confirmedOn}
          onChange={event => set({ confirmedOn: event.target.value })}
        />
      </label>
      {TARGETS.map(target => (
        <Select
          key={target}
          label={LABELS[target]}
          value={behaviour[target]}
          options={FAULTS}
          onChange={fault => set({ [target]: fault })}
        />
      ))}
      <details>
        <summary>Feedback posted: {posted.length}</summary>
        {posted.map((item, i) => (
          <p key={i}>{JSON.stringify(item, null, 1)}</p>
        ))}
      </details>
    </fieldset>
  );
}
