export function createClockService() {
  return { getCurrentTime: () => Date.now() };
}
