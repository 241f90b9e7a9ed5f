declare module '*.webp' {
  const source: import('react-native').ImageRequireSource;
  export default source;
}
