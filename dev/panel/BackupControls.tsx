import { useEffect, useState, type ReactElement } from 'react';
import type { FakeServices } from '../../test/fakes/createFakeServices';
import { corruptArchive, encodeBase64 } from '../../test/fakes/fakeArchiver';
import { PICKER_OUTCOMES } from '../../test/fakes/fakeDocumentPicker';
import { Select, type ControlsProps } from './controls';

const DOCUMENTS_KEY = 'savedDocuments';
const FREE_BYTES = { '10 GB': 1e10, '100 KB': 1e5 };
const ACCESS_DELAYS_MS = { normal: 0, slow: 200 };

/** Saved backups are outside the app, so they use sessionStorage, which "Erase phone" keeps. */
function usePersistentDocuments({ backup }: FakeServices): void {
  useEffect(() => {
    const picker = backup.documentPicker;
    const storedDocuments: [string, string][] = JSON.parse(
      sessionStorage.getItem(DOCUMENTS_KEY) ?? '[]',
    );
    storedDocuments.forEach(([name, base64]) =>
      picker.addDocument(name, base64),
    );
    const storeDocuments = () =>
      sessionStorage.setItem(
        DOCUMENTS_KEY,
        JSON.stringify([...picker.documents]),
      );
    window.addEventListener('pagehide', storeDocuments);
    return () => window.removeEventListener('pagehide', storeDocuments);
  }, [backup]);
}

/** On a phone each file access is a native call, during which the screen can update. A timer has that effect here. */
function useAccessDelay(
  { files, keepAwake }: FakeServices,
  delayMs: number,
): void {
  useEffect(() => {
    files.beforeAccess = async () => {
      if (keepAwake.activeReasons.has('backup')) {
        await new Promise(resolve => setTimeout(resolve, delayMs));
      }
    };
  }, [files, keepAwake, delayMs]);
}

function downloadDocument(name: string, base64: string): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = `data:application/zip;base64,${base64}`;
  link.click();
}

export function BackupControls({ services }: ControlsProps): ReactElement {
  const picker = services.backup.documentPicker;
  const [freeSpace, setFreeSpace] = useState<keyof typeof FREE_BYTES>('10 GB');
  const [speed, setSpeed] = useState<keyof typeof ACCESS_DELAYS_MS>('normal');
  usePersistentDocuments(services);
  useAccessDelay(services, ACCESS_DELAYS_MS[speed]);

  async function addFile(file: File): Promise<void> {
    const bytes = new Uint8Array(await file.arrayBuffer());
    picker.addDocument(file.name, encodeBase64(bytes));
  }

  const { selectedName } = picker;
  return (
    <fieldset>
      <legend>Backup files</legend>
      {selectedName === null ? (
        <p>A saved backup appears here, and survives Erase phone.</p>
      ) : (
        <>
          <Select
            label="File to open"
            value={selectedName}
            options={[...picker.documents.keys()]}
            onChange={name => (picker.selectedName = name)}
          />
          <button
            onClick={() =>
              downloadDocument(
                selectedName,
                picker.documents.get(selectedName)!,
              )
            }
          >
            Download
          </button>
          <button
            onClick={() =>
              picker.addDocument(
                'Damaged.zip',
                corruptArchive(picker.documents.get(selectedName)!),
              )
            }
          >
            Add a damaged copy
          </button>
        </>
      )}
      <input
        type="file"
        aria-label="Add a file"
        onChange={({ target }) => target.files?.[0] && addFile(target.files[0])}
      />
      <Select
        label="File dialog"
        value={picker.outcome}
        options={PICKER_OUTCOMES}
        onChange={outcome => (picker.outcome = outcome)}
      />
      <Select
        label="Free space"
        value={freeSpace}
        options={['10 GB', '100 KB']}
        onChange={amount => {
          services.files.freeBytes = FREE_BYTES[amount];
          setFreeSpace(amount);
        }}
      />
      <Select
        label="Backup speed"
        value={speed}
        options={['normal', 'slow']}
        onChange={nextSpeed => setSpeed(nextSpeed)}
      />
    </fieldset>
  );
}
