// This project checks the backend and the app together, and React Native's timer declarations
// would hide Node's. A global augmentation that loads later takes precedence.
export {}

declare global {
  function setTimeout(callback: () => void, delayMs?: number): NodeJS.Timeout
}
