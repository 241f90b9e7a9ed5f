// The package ships no types. playwright.config.ts imports it.
declare module 'which' {
  export function sync(command: string): string;
}
