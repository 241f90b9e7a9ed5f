import {
  countJournalRows,
  type JournalCounts,
} from '../../database/backupRepository';
import type { SqlExecutor } from '../../database/Database';
import { listEntryRecordPage } from '../../database/entryRecord';
import { listAudioFileNames } from '../../domain/audioNote';
import type { FileStore } from '../../services/FileStore';
import { reportProgress, type TaskOptions } from './backupTask';
import {
  getChunkFileName,
  serializeChunk,
  serializeRecord,
} from './format/chunk';
import { getPlaintextPath } from './temporaryFiles';

const PAGE_SIZE = 50;
// A chunk ends with the record that reaches this length. Restore blocks the JavaScript thread for one chunk at a time.
const TARGET_CHUNK_LENGTH = 65_536;

interface ChunkWriter {
  addRecord(recordText: string): Promise<void>;
  /** Writes the remaining records and returns the path of every chunk. */
  close(): Promise<string[]>;
}

function createChunkWriter(files: FileStore): ChunkWriter {
  const chunkPaths: string[] = [];
  let recordTexts: string[] = [];
  let chunkLength = 0;

  async function flushChunk(): Promise<void> {
    const path = getPlaintextPath(getChunkFileName(chunkPaths.length));
    await files.writeText(path, serializeChunk(recordTexts));
    chunkPaths.push(path);
    recordTexts = [];
    chunkLength = 0;
  }

  return {
    async addRecord(recordText) {
      if (chunkLength >= TARGET_CHUNK_LENGTH) {
        await flushChunk();
      }
      recordTexts.push(recordText);
      chunkLength += recordText.length;
    },
    async close() {
      await flushChunk();
      return chunkPaths;
    },
  };
}

interface ExportedJournal {
  counts: JournalCounts;
  chunkPaths: string[];
  audioFileNames: string[];
}

/** Writes every record as chunks in the plaintext directory, oldest first. */
export async function exportJournal(
  transaction: SqlExecutor,
  files: FileStore,
  options: TaskOptions,
): Promise<ExportedJournal> {
  const counts = await countJournalRows(transaction);
  const chunkWriter = createChunkWriter(files);
  const audioFileNames: string[] = [];
  let previousEntryId: string | null = null;
  for (let offset = 0; offset < counts.entryCount; offset += PAGE_SIZE) {
    reportProgress(options, 'exporting', offset / counts.entryCount);
    for (const record of await listEntryRecordPage(
      transaction,
      previousEntryId,
      PAGE_SIZE,
    )) {
      await chunkWriter.addRecord(serializeRecord(record));
      audioFileNames.push(...listAudioFileNames(record.audioNotes));
      previousEntryId = record.entry.id;
    }
  }
  return { counts, chunkPaths: await chunkWriter.close(), audioFileNames };
}
