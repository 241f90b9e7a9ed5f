import { useState, type ReactElement } from 'react';
import { openDatabase } from '../../src/database/openDatabase';
import { eraseDevice } from '../createPreviewServices';
import { previewOptions, setPreviewOption } from '../previewOptions';
import {
  insertSampleJournal,
  SAMPLE_YEAR,
  type SampleJournalOptions,
} from '../sampleJournal/insertSampleJournal';
import { Select, type ControlsProps } from './controls';

function createFailure(statementPattern: RegExp): (sql: string) => void {
  return sql => {
    if (statementPattern.test(sql)) {
      throw new Error('SQLITE_IOERR: injected from the preview panel');
    }
  };
}

const READ_STATEMENT = /^\s*(SELECT|WITH)/;
const DATABASE_FAULTS = {
  none: null,
  'fail reads': createFailure(READ_STATEMENT),
  'fail writes': createFailure(/^COMMIT/),
  'slow reads': (sql: string) =>
    new Promise<void>(resolve =>
      setTimeout(resolve, READ_STATEMENT.test(sql) ? 2000 : 0),
    ),
};
type DatabaseFault = keyof typeof DATABASE_FAULTS;

export function JournalControls({
  services,
  onRestart,
}: ControlsProps & { onRestart(): void }): ReactElement {
  const [fault, setFault] = useState<DatabaseFault>('none');
  const [statusText, setStatusText] = useState('');

  async function loadSample(options: SampleJournalOptions): Promise<void> {
    setStatusText('Loading…');
    await new Promise(resolve => setTimeout(resolve, 50));
    const database = await openDatabase(await services.openSqlDriver());
    await insertSampleJournal(database, services, options);
    // The owner of a full journal has already answered the permission prompt.
    await services.scheduler.requestPermission();
    onRestart();
    setStatusText('Sample loaded');
  }

  function injectFault(nextFault: DatabaseFault): void {
    services.databaseFile.beforeStatement = DATABASE_FAULTS[nextFault];
    setFault(nextFault);
  }

  return (
    <fieldset>
      <legend>Journal</legend>
      <button onClick={() => loadSample(SAMPLE_YEAR)}>
        Load a sample year
      </button>
      {previewOptions.storage === 'memory' &&
        [2_000, 20_000].map(entryCount => (
          <button
            key={entryCount}
            onClick={() =>
              loadSample({ entryCount, entriesPerDay: 5, seed: 2 })
            }
          >
            Load {entryCount.toLocaleString('en')} entries
          </button>
        ))}
      <button onClick={eraseDevice}>Erase phone</button>
      <Select
        label="Storage"
        value={previewOptions.storage}
        options={['local', 'memory']}
        onChange={storage => setPreviewOption('storage', storage)}
      />
      <Select
        label="Database fault"
        value={fault}
        options={Object.keys(DATABASE_FAULTS) as DatabaseFault[]}
        onChange={injectFault}
      />
      <p>{statusText}</p>
    </fieldset>
  );
}
