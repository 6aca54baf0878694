import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { getDeviceState, updateDevice } from './device-state';

/** Android reports the app as in the background while another activity covers it. */
export async function runSystemActivity<Result>(task: () => Promise<Result>): Promise<Result> {
  updateDevice({ systemUiCount: getDeviceState().systemUiCount + 1 });
  try {
    return await task();
  } finally {
    updateDevice({ systemUiCount: getDeviceState().systemUiCount - 1 });
  }
}

/** Renders a dialog outside the app's React tree, until it reports a result. */
export async function showSystemDialog<Result>(
  renderDialog: (onResult: (result: Result) => void) => ReactNode,
): Promise<Result> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  const result = await new Promise<Result>((resolve) => root.render(renderDialog(resolve)));
  root.unmount();
  container.remove();
  return result;
}
