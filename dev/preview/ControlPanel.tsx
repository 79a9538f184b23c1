import { useStore } from 'zustand';
import { createSampleData } from '../sampleData';
import { eraseStorage } from '../services/browserStorage';
import type { FakeRoutingMode } from '../services/fakeRouting';
import { previewServices } from '../services/previewServices';
import { controlsStore, type Fault, FAULT_LABELS, HAS_BACKEND, sharedStore } from './controls';
import { seedRecords } from './previewApi';

const ROUTING_MODES: FakeRoutingMode[] = ['normal', 'delay', 'timeout', 'fail', 'empty'];

function Checkbox(props: { label: string; checked: boolean; onChange(checked: boolean): void }) {
  return (
    <label>
      <input
        type="checkbox"
        checked={props.checked}
        onChange={event => props.onChange(event.target.checked)}
      />{' '}
      {props.label}
    </label>
  );
}

async function loadSampleData() {
  await seedRecords(createSampleData(previewServices.clock.getNow()));
  location.reload();
}

async function eraseData() {
  await eraseStorage();
  location.reload();
}

function setFault(fault: Fault, isEnabled: boolean) {
  const otherFaults = controlsStore.getState().faults.filter(other => other !== fault);
  controlsStore.setState({ faults: isEnabled ? [...otherFaults, fault] : otherFaults });
}

export function ControlPanel() {
  const { faults, isOffline, usesBackend, routingMode } = useStore(controlsStore);
  const { file, text } = useStore(sharedStore);

  return (
    <>
      <h2>Preview data</h2>
      <button onClick={loadSampleData}>Load samples</button>
      <button onClick={eraseData}>Erase all</button>

      <h2>Routing</h2>
      {HAS_BACKEND && (
        <Checkbox
          label="Use the real backend"
          checked={usesBackend}
          onChange={checked => controlsStore.setState({ usesBackend: checked })}
        />
      )}
      {!(HAS_BACKEND && usesBackend) && <p>Routes are straight-line stand-ins.</p>}
      {!HAS_BACKEND && (
        <p>
          For real ones, run <code>npm run geodata:build</code> and restart.
        </p>
      )}
      <label>
        Behaviour{' '}
        <select
          value={routingMode}
          onChange={event =>
            controlsStore.setState({ routingMode: event.target.value as FakeRoutingMode })
          }
        >
          {ROUTING_MODES.map(mode => (
            <option key={mode}>{mode}</option>
          ))}
        </select>
      </label>
      <Checkbox
        label="Offline"
        checked={isOffline}
        onChange={checked => controlsStore.setState({ isOffline: checked })}
      />

      <h2>Faults</h2>
      {(Object.keys(FAULT_LABELS) as Fault[]).map(fault => (
        <Checkbox
          key={fault}
          label={FAULT_LABELS[fault]}
          checked={faults.includes(fault)}
          onChange={checked => setFault(fault, checked)}
        />
      ))}

      {(file || text) && <h2>Last shared</h2>}
      {file && (
        <a href={file.uri} download={file.name}>
          {file.name}
        </a>
      )}
      {text && <pre>{text}</pre>}
    </>
  );
}
