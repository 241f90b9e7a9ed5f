const PRIVATE_DIRECTORY = '/app data/files/journal';
const CANCELLATION = { code: 'OPERATION_CANCELED' };

/** Loads the adapters and their libraries' real JavaScript over faked native modules. */
function loadBackupServices(platform = 'ios') {
  jest.resetModules();
  const {
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = platform;
  const zipModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancel: jest.fn(async () => {}),
    zipFilesWithPassword: jest.fn(async () => {}),
    unzipWithPassword: jest.fn(async () => {}),
  };
  const pickerModule = {
    pick: jest.fn(async () => [{ uri: 'content://1', name: 'Mine.zip' }]),
    keepLocalCopy: jest.fn(async ({ files: [{ fileName }] }) => [
      { status: 'success', localUri: `file:///app%20data/cache/1/${fileName}` },
    ]),
    saveDocument: jest.fn(async () => ({ uri: 'content://2' })),
    writeDocuments: jest.fn(async () => [{ error: null }]),
  };
  const fileModule = {
    getConstants: () => ({
      DocumentDirectoryPath: '/app data/files',
      CachesDirectoryPath: '/cache',
      TemporaryDirectoryPath: '/tmp',
    }),
    moveFile: jest.fn(async () => {}),
    unlink: jest.fn(async () => {}),
  };
  Object.assign(NativeModules, {
    RNZipArchive: zipModule,
    RNDocumentPicker: pickerModule,
    ReactNativeFs: fileModule,
  });
  return {
    ...require('./backupServices').createBackupServices(),
    zipModule,
    pickerModule,
    fileModule,
    emitProgress: progress =>
      DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress }),
  };
}

describe('archiver', () => {
  it('requests AES-256 with absolute paths', async () => {
    const { archiver, zipModule } = loadBackupServices();
    await archiver.createArchive('a.zip', ['audio/1.wav'], {
      password: 'secret',
    });
    expect(zipModule.zipFilesWithPassword).toHaveBeenCalledWith(
      [`${PRIVATE_DIRECTORY}/audio/1.wav`],
      `${PRIVATE_DIRECTORY}/a.zip`,
      'secret',
      'AES-256',
      -1,
    );
  });

  it('reports gradual progress although Android emits 1 for every file', async () => {
    const { archiver, zipModule, emitProgress } = loadBackupServices('android');
    zipModule.zipFilesWithPassword.mockImplementation(async () =>
      [0, 1, 1, 1].forEach(emitProgress),
    );
    const onProgress = jest.fn();
    await archiver.createArchive('a.zip', ['1', '2'], {
      password: 'secret',
      onProgress,
    });
    expect(onProgress.mock.calls.flat()).toEqual([0, 0.5, 1, 1]);
  });

  it('rejects an aborted extraction with the result of the native task', async () => {
    const { archiver, zipModule } = loadBackupServices();
    const controller = new AbortController();
    const nativeError = new Error('Operation cancelled');
    zipModule.unzipWithPassword.mockImplementation(
      () =>
        new Promise((_resolve, reject) => {
          zipModule.cancel.mockImplementation(async () => reject(nativeError));
          controller.abort();
        }),
    );
    await expect(
      archiver.extractFiles('a.zip', 'output', {
        password: 'secret',
        signal: controller.signal,
      }),
    ).rejects.toBe(nativeError);
  });

  it('converts ERR_WRONG_PASSWORD to WrongPasswordError', async () => {
    const { archiver, zipModule } = loadBackupServices();
    zipModule.unzipWithPassword.mockRejectedValue({
      code: 'ERR_WRONG_PASSWORD',
    });
    await expect(
      archiver.extractFiles('a.zip', 'output', { password: 'secret' }),
    ).rejects.toBeInstanceOf(require('../BackupServices').WrongPasswordError);
  });
});

describe('documentPicker.exportFile', () => {
  it.each([
    ['ios', 'writeDocuments'],
    ['android', 'saveDocument'],
  ])('passes an encoded file URI on %s', async (platform, methodName) => {
    const { documentPicker, pickerModule } = loadBackupServices(platform);
    await documentPicker.exportFile('temporary/a.zip');
    expect(pickerModule[methodName]).toHaveBeenCalledWith({
      sourceUris: ['file:///app%20data/files/journal/temporary/a.zip'],
      fileName: 'a.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  it('resolves false on cancellation', async () => {
    const { documentPicker, pickerModule } = loadBackupServices();
    pickerModule.writeDocuments.mockRejectedValue(CANCELLATION);
    expect(await documentPicker.exportFile('a.zip')).toBe(false);
  });

  it('rejects when the result has an error', async () => {
    const { documentPicker, pickerModule } = loadBackupServices('android');
    pickerModule.writeDocuments.mockResolvedValue([{ error: 'No data' }]);
    await expect(documentPicker.exportFile('a.zip')).rejects.toThrow('No data');
  });
});

describe('documentPicker.importFile', () => {
  it('moves the local copy into the private directory', async () => {
    const { documentPicker, fileModule } = loadBackupServices();
    await documentPicker.importFile('a.zip');
    expect(fileModule.moveFile).toHaveBeenCalledWith(
      '/app data/cache/1/evenfall-import.zip',
      `${PRIVATE_DIRECTORY}/a.zip`,
      {},
    );
  });

  it('resolves null on cancellation', async () => {
    const { documentPicker, pickerModule } = loadBackupServices();
    pickerModule.pick.mockRejectedValue(CANCELLATION);
    expect(await documentPicker.importFile('a.zip')).toBeNull();
  });

  it('rejects when the copy fails', async () => {
    const { documentPicker, pickerModule } = loadBackupServices();
    pickerModule.keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'ENOSPC' },
    ]);
    await expect(documentPicker.importFile('a.zip')).rejects.toThrow('ENOSPC');
  });
});

describe('documentPicker.deleteImportCopies', () => {
  it('deletes picker copies and no other file', async () => {
    const { documentPicker, fileModule } = loadBackupServices();
    const namesByDirectory = {
      '/cache': ['1', 'images'],
      '/tmp': ['app.evenfall.journal-Inbox', 'other'],
      '/tmp/app.evenfall.journal-Inbox': ['Mine.zip'],
    };
    fileModule.readDir = async directory =>
      namesByDirectory[directory].map(name => ({
        name,
        path: `${directory}/${name}`,
      }));
    fileModule.exists = async path => path === '/cache/1/evenfall-import.zip';
    await documentPicker.deleteImportCopies();
    expect(fileModule.unlink.mock.calls.flat()).toEqual([
      '/cache/1',
      '/tmp/app.evenfall.journal-Inbox/Mine.zip',
    ]);
  });
});
