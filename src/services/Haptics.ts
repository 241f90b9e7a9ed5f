export interface Haptics {
  trigger(effect: 'light' | 'medium' | 'success'): void;
}
