// This project checks the backend and the app together, and React Native's timer declarations
// would hide Node's. The overload that loads last takes precedence.
declare function setTimeout(callback: () => void, delayMs?: number): NodeJS.Timeout
