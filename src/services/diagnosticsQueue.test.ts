import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';
import { createFakeClock } from '../../test/fakes/fakeClock';
import { FakeFileStore } from '../../test/fakes/fakeFileStore';
import {
  createDiagnosticsQueue,
  DIAGNOSTICS_QUEUE_PATH,
  FLUSH_TIMEOUT_MS,
  MAX_QUEUED_EVENT_COUNT,
} from './diagnosticsQueue';

// jest-expo replaces fetch with one over a stubbed native module. This is Node's own.
globalThis.fetch = runInThisContext('fetch');

const appVersion = '1.2.3';
const ENTRY_SAVED = { name: 'entrySaved', entryType: 'dream' };
const REVIEW_SAVED = { name: 'reviewSaved' };
const ENTRY_BATCH = { events: [{ ...ENTRY_SAVED, appVersion }] };
const REVIEW_BATCH = { events: [{ ...REVIEW_SAVED, appVersion }] };

let server, handleRequest, receivedBatches, clock, files, diagnostics;

async function acceptRequest(request, response) {
  receivedBatches.push(JSON.parse(await text(request)));
  response.writeHead(204).end();
}

/** Creates the queue of a new process on the same files. */
function createQueue(options = {}) {
  const endpoint = `http://127.0.0.1:${server.address().port}/events`;
  return createDiagnosticsQueue({
    appVersion,
    clock,
    files,
    endpoint,
    ...options,
  });
}

/** Flushes one event, and resolves when the server holds the request unanswered. */
async function startUnansweredFlush() {
  handleRequest = () => {};
  diagnostics.record(ENTRY_SAVED);
  diagnostics.flush();
  const [request, response] = await once(server, 'request');
  handleRequest = acceptRequest;
  return { request, response };
}

beforeEach(async () => {
  receivedBatches = [];
  handleRequest = acceptRequest;
  server = createServer((request, response) =>
    handleRequest(request, response),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  clock = createFakeClock(new Date(0));
  files = new FakeFileStore();
  diagnostics = createQueue();
  await diagnostics.setEnabled(true);
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe('flush', () => {
  it('makes a JSON POST to the endpoint', async () => {
    const { request } = await startUnansweredFlush();
    expect([
      request.method,
      request.url,
      request.headers['content-type'],
    ]).toEqual(['POST', '/events', 'application/json']);
  });

  it('sends each event once, with only the app version added', async () => {
    diagnostics.record(ENTRY_SAVED);
    await Promise.all([diagnostics.flush(), diagnostics.flush()]);
    expect(receivedBatches).toEqual([ENTRY_BATCH]);
  });

  it('keeps events until a build has an endpoint', async () => {
    const offlineDiagnostics = createQueue({ endpoint: undefined });
    offlineDiagnostics.record(ENTRY_SAVED);
    await offlineDiagnostics.flush();
    expect(receivedBatches).toEqual([]);
    await createQueue().flush();
    expect(receivedBatches).toEqual([ENTRY_BATCH]);
  });

  it.each([
    ['status 500', (_request, response) => response.writeHead(500).end()],
    ['a dropped connection', request => request.socket.destroy()],
  ])('keeps the queue after %s', async (_name, failRequest) => {
    handleRequest = failRequest;
    diagnostics.record(ENTRY_SAVED);
    await diagnostics.flush();
    handleRequest = acceptRequest;
    await diagnostics.flush();
    expect(receivedBatches).toEqual([ENTRY_BATCH]);
  });

  it('keeps the queue after a timeout', async () => {
    await startUnansweredFlush();
    clock.advanceTime(FLUSH_TIMEOUT_MS);
    await diagnostics.flush();
    expect(receivedBatches).toEqual([ENTRY_BATCH]);
  });

  it('keeps an event that is recorded during the request', async () => {
    const { request, response } = await startUnansweredFlush();
    diagnostics.record(REVIEW_SAVED);
    await acceptRequest(request, response);
    await diagnostics.flush();
    expect(receivedBatches).toEqual([ENTRY_BATCH, REVIEW_BATCH]);
  });
});

describe('queue', () => {
  it('drops the oldest event when it is full', async () => {
    diagnostics.record(ENTRY_SAVED);
    for (let index = 0; index < MAX_QUEUED_EVENT_COUNT; index++) {
      diagnostics.record(REVIEW_SAVED);
    }
    await diagnostics.flush();
    expect(receivedBatches[0].events).toEqual(
      Array(MAX_QUEUED_EVENT_COUNT).fill(REVIEW_BATCH.events[0]),
    );
  });

  it('keeps its events when it is enabled again at launch', async () => {
    diagnostics.record(ENTRY_SAVED);
    await diagnostics.setEnabled(true);
    await diagnostics.flush();
    expect(receivedBatches).toEqual([ENTRY_BATCH]);
  });

  it('recovers from a truncated file', async () => {
    await files.writeText(DIAGNOSTICS_QUEUE_PATH, '[{"name":');
    diagnostics.record(ENTRY_SAVED);
    await diagnostics.flush();
    expect(receivedBatches).toEqual([ENTRY_BATCH]);
  });

  it('drops an event without throwing when the disk is full', async () => {
    files.freeBytes = 0;
    diagnostics.record(ENTRY_SAVED);
    await diagnostics.flush();
    expect(receivedBatches).toEqual([]);
  });

  it('holds only later events after clearQueue', async () => {
    diagnostics.record(ENTRY_SAVED);
    await diagnostics.clearQueue();
    diagnostics.record(REVIEW_SAVED);
    await diagnostics.flush();
    expect(receivedBatches).toEqual([REVIEW_BATCH]);
  });
});

describe('opt-out', () => {
  it('deletes the queue', async () => {
    diagnostics.record(ENTRY_SAVED);
    await diagnostics.setEnabled(false);
    expect(files.contents.size).toBe(0);
  });

  it('holds in a later process that has not read the settings', async () => {
    await diagnostics.setEnabled(false);
    const laterDiagnostics = createQueue();
    laterDiagnostics.record({
      name: 'operationFailed',
      operation: 'openDatabase',
    });
    await laterDiagnostics.flush();
    expect(files.contents.size).toBe(0);
    expect(receivedBatches).toEqual([]);
  });

  it('holds after clearQueue', async () => {
    await diagnostics.setEnabled(false);
    await diagnostics.clearQueue();
    expect(files.contents.size).toBe(0);
  });

  it('cancels a flush that has not sent yet', async () => {
    diagnostics.record(ENTRY_SAVED);
    await Promise.all([diagnostics.flush(), diagnostics.setEnabled(false)]);
    expect(receivedBatches).toEqual([]);
  });

  it('does not wait for an unanswered request', async () => {
    await startUnansweredFlush();
    await diagnostics.setEnabled(false);
    expect(files.contents.size).toBe(0);
  });
});
