import { useConditions } from '../standIns/conditions';
import { Degrees, Select, Toggle } from './controls';

const set = useConditions.setState;

export function PhoneControls() {
  const phone = useConditions();
  return (
    <>
      <fieldset>
        <legend>Phone</legend>
        <label>
          Clock (WIB)
          <input
            type="datetime-local"
            value={phone.now}
            onChange={event => set({ now: event.target.value })}
          />
        </label>
        <button onClick={() => set({ now: '' })}>Use the real time</button>
        <Toggle label="Online" value={phone.online} onChange={online => set({ online })} />
        <Toggle label="Disk full" value={phone.diskFull} onChange={diskFull => set({ diskFull })} />
        <Toggle
          label="Build has addresses (after a reload)"
          value={phone.addresses}
          onChange={addresses => set({ addresses })}
        />
        <button onClick={() => set({ wakings: phone.wakings + 1 })}>Run the background task</button>
      </fieldset>
      <fieldset>
        <legend>Location</legend>
        <Select
          label="Rationale as on"
          value={phone.os}
          options={{ android: 'Android', ios: 'iOS' }}
          onChange={os => set({ os })}
        />
        <Select
          label="Permission"
          value={phone.permission}
          options={{ ask: 'Not asked yet', granted: 'Granted', denied: 'Denied' }}
          onChange={permission => set({ permission })}
        />
        <Select
          label="Service"
          value={phone.location}
          options={{ on: 'On', off: 'Switched off', noFix: 'Finds no position' }}
          onChange={location => set({ location })}
        />
        <Degrees
          label="Latitude"
          value={phone.position.lat}
          onChange={lat => set({ position: { ...phone.position, lat } })}
        />
        <Degrees
          label="Longitude"
          value={phone.position.lon}
          onChange={lon => set({ position: { ...phone.position, lon } })}
        />
      </fieldset>
    </>
  );
}
