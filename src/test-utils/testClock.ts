/** A clock that stands still until `setNow` is called, in an IANA time zone. */
export function createTestClock(now: string, timeZone: string) {
  const createOffsetFormat = zone =>
    new Intl.DateTimeFormat('en', { timeZone: zone, timeZoneName: 'longOffset' });
  let nowMs = Date.parse(now);
  let offsetFormat = createOffsetFormat(timeZone);
  return {
    getNowMs: () => nowMs,
    getOffsetMinutes(instantMs: number) {
      const [, sign, hours = 0, minutes = 0] =
        /GMT([+-])(\d\d):(\d\d)/.exec(offsetFormat.format(instantMs)) ?? [];
      return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
    },
    setNow(isoTimestamp: string) {
      nowMs = Date.parse(isoTimestamp);
    },
    setTimeZone(zone: string) {
      offsetFormat = createOffsetFormat(zone);
    },
  };
}
