/** Stands in for Android's dialogs. */
export class FakeDatePicker {
  readonly presentation = 'dialog';
  /** The user's next choice. Null cancels. */
  nextDate: Date | null = null;

  async pickDate() {
    return this.nextDate;
  }
}
