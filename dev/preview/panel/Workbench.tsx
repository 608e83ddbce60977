import { useEffect, useRef, useState } from 'react';
import type { PreviewControls } from '../preview-controls';
import { DeviceInputs } from './DeviceInputs';
import { DeviceOutputs } from './DeviceOutputs';
import './workbench.css';

export function Workbench() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<PreviewControls>();

  useEffect(() => {
    const frame = frameRef.current;
    const readControls = () => setControls(frame?.contentWindow?.previewControls);
    frame?.addEventListener('phonestart', readControls);
    return () => frame?.removeEventListener('phonestart', readControls);
  }, []);

  return (
    <main className="workbench">
      <iframe ref={frameRef} title="Phone" src="/" />
      <aside>
        <h1>Simulated phone</h1>
        {controls && <DeviceInputs device={controls.device} />}
        {controls && <DeviceOutputs controls={controls} />}
        <small>Map data © OpenStreetMap contributors. It covers central Montevideo only.</small>
      </aside>
    </main>
  );
}
