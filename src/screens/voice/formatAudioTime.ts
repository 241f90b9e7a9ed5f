/** For example "1:42". */
export function formatAudioTime(timeSec: number): string {
  // Rounding to milliseconds first keeps a sum such as 599.9999999 from showing as 9:59.
  const wholeSeconds = Math.floor(Math.round(timeSec * 1000) / 1000);
  const secondsText = String(wholeSeconds % 60).padStart(2, '0');
  return `${Math.floor(wholeSeconds / 60)}:${secondsText}`;
}
