import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function VoiceRecorderScreen(): ReactElement {
  return <Screen title="VoiceRecorder" />;
}
