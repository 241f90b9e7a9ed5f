import {
  getBaseName,
  type DocumentPicker,
} from '../../src/services/BackupServices';
import type { FakeFileStore } from './fakeFileStore';

export const PICKER_OUTCOMES = ['succeed', 'cancel', 'fail'] as const;

export class FakeDocumentPicker implements DocumentPicker {
  /** The user's files outside the app, as base64 by name. */
  readonly documents = new Map<string, string>();
  /** The document that the user chooses in the Open dialog. Saving a document selects it. */
  selectedName: string | null = null;
  outcome: (typeof PICKER_OUTCOMES)[number] = 'succeed';
  hasImportCopy = false;

  private readonly files: FakeFileStore;

  constructor(files: FakeFileStore) {
    this.files = files;
  }

  addDocument(name: string, base64: string) {
    this.documents.set(name, base64);
    this.selectedName = name;
  }

  async exportFile(sourcePath: string) {
    if (!this.confirmDialog()) {
      return false;
    }
    this.addDocument(
      getBaseName(sourcePath),
      await this.files.readText(sourcePath),
    );
    return true;
  }

  async importFile(destinationPath: string) {
    if (!this.confirmDialog() || this.selectedName === null) {
      return null;
    }
    this.hasImportCopy = true;
    await this.files.writeText(
      destinationPath,
      this.documents.get(this.selectedName)!,
    );
    return this.selectedName;
  }

  async deleteImportCopies() {
    this.hasImportCopy = false;
  }

  private confirmDialog() {
    if (this.outcome === 'fail') {
      throw new Error('The document provider failed');
    }
    return this.outcome === 'succeed';
  }
}
