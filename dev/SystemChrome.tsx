import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { usePolling, type ControlsProps } from './panel/controls';
import { PHONE_INSETS, previewOptions } from './previewOptions';

/** The status bar, the home indicator, and a cover while the app is in the background. */
export function SystemChrome({ services }: ControlsProps): ReactElement {
  usePolling();
  const insets = PHONE_INSETS[previewOptions.size];
  return (
    <div aria-hidden>
      {services.lifecycle.getState() === 'background' && (
        <div className="background-cover">Evenfall is in the background</div>
      )}
      <div className="status-bar" style={{ height: insets.top }}>
        {format(services.clock.getNow(), 'h:mm')}
      </div>
      {insets.bottom > 0 && <div className="home-indicator" />}
    </div>
  );
}
