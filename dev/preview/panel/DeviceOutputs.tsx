import { useStore } from 'zustand';
import type { PreviewControls } from '../preview-controls';

const SHOWN_ITEM_COUNT = 3;

export function DeviceOutputs({ controls }: { controls: PreviewControls }) {
  const { notifications, openedUrls, sharedTexts } = useStore(controls.device);
  return (
    <>
      <h2>Notifications</h2>
      {notifications.slice(-SHOWN_ITEM_COUNT).map(({ id, title, body }) => (
        <button key={id} onClick={() => controls.tapNotification(id)}>
          <strong>{title}</strong> {body}
        </button>
      ))}
      <h2>Opened and shared</h2>
      {[...openedUrls.slice(-SHOWN_ITEM_COUNT), ...sharedTexts.slice(-1)].map((text, index) => (
        <code key={index}>{text}</code>
      ))}
    </>
  );
}
