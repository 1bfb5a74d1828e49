import { createRoot } from 'react-dom/client';

import type { FakeServices } from '../fakes/createFakeServices';
import type { DeviceOutput } from '../fakes/deviceConditions';

import { changeCondition, CONDITION_CONTROLS, type PreviewConditions } from './previewConditions';

const VISIBLE_OUTPUT_COUNT = 6;

const panelRoot = createRoot(document.body.appendChild(document.createElement('aside')));
const hasRoomBesidePhone = matchMedia('(min-width: 760px)').matches;

interface PreviewPanelProps {
  fakes: FakeServices;
  conditions: PreviewConditions;
  outputs: DeviceOutput[];
}

export function renderPreviewPanel(props: PreviewPanelProps): void {
  panelRoot.render(<PreviewPanel {...props} />);
}

function PreviewPanel({ fakes, conditions, outputs }: PreviewPanelProps) {
  return (
    <details open={hasRoomBesidePhone}>
      <summary>Simulated phone</summary>
      <ol aria-label="Output">
        {outputs.slice(-VISIBLE_OUTPUT_COUNT).map(({ kind, text, locale }, outputIndex) => (
          <li key={outputIndex}>
            <small>{locale ?? kind}</small> {text}
          </li>
        ))}
      </ol>
      <TextForm label="Spoken answer" submitLabel="Say" onSubmit={fakes.speechRecognizer.simulateSpeech} />
      <p>
        <button onClick={fakes.audioSession.simulateInterruption}>Incoming call</button>
        <button onClick={fakes.audioSession.simulateHeadsetPlay}>Headset play</button>
      </p>
      <TextForm label="QR payload" submitLabel="Hold to camera" onSubmit={fakes.simulateScan} />
      {CONDITION_CONTROLS.map(({ name, label, values }) => (
        <label key={name}>
          {label}
          <select
            name={name}
            defaultValue={conditions[name]}
            onChange={(event) => changeCondition(conditions, name, event.target.value)}
          >
            {values.map((value) => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
    </details>
  );
}

interface TextFormProps {
  label: string;
  submitLabel: string;
  onSubmit: (text: string) => void;
}

function TextForm({ label, submitLabel, onSubmit }: TextFormProps) {
  return (
    <form action={(formData) => onSubmit(String(formData.get('text')))}>
      <input name="text" aria-label={label} placeholder={label} autoComplete="off" required />
      <button>{submitLabel}</button>
    </form>
  );
}
