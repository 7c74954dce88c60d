import { DATE_ORDERS, type DateFields, type DateOrder, resolveDay } from './cells/dateCell';
import { type Checkpoint, forEachInBatches } from './checkpoint';
import type { Question } from './questions';

/**
 * "24-03-05" can be year first. That is ruled out by points, by unpadded numbers, and by a first
 * number that takes more values than the last, since days change faster than years.
 */
function mayBeYearFirst(dates: readonly (readonly [string, DateFields])[]): boolean {
  const countValues = (index: number) =>
    new Set(dates.map(([, fields]) => fields.numbers[index])).size;
  return (
    dates.every(([text]) => /\b\d\d[-/]\d\d[-/]\d\d\b/.test(text)) &&
    countValues(0) <= countValues(2)
  );
}

/**
 * The question about the order of day and month, or `null` if no date depends on it. An order is
 * ruled out when another one reads all of its dates and more.
 */
export async function createDateOrderQuestion(
  fieldsByText: ReadonlyMap<string, DateFields | null>,
  currentYear: number,
  checkpoint: Checkpoint,
): Promise<Omit<Question<DateOrder>, 'answer'> | null> {
  const dates = [...fieldsByText].flatMap(([text, fields]) =>
    fields?.order === null ? [[text, fields] as const] : [],
  );
  const orders = DATE_ORDERS.filter(order => order !== 'yearFirst' || mayBeYearFirst(dates));
  const readings: { text: string; days: (number | null)[] }[] = [];
  await forEachInBatches(dates, checkpoint, ([text, fields]) => {
    const days = orders.map(order => resolveDay(fields, order, currentYear));
    if (days.some(day => day !== days[0])) {
      readings.push({ text, days });
    }
  });

  const example = readings.find(({ days }) => !days.includes(null)) ?? readings[0];
  if (!example) {
    return null;
  }
  const readsExtraDate = (index: number, otherIndex: number) =>
    readings.some(({ days }) => days[index] !== null && days[otherIndex] === null);
  const [viableOrder = null, ...otherViableOrders] = orders.filter(
    (_order, index) =>
      !orders.some((_, other) => readsExtraDate(other, index) && !readsExtraDate(index, other)),
  );
  return {
    id: 'dateOrder',
    topic: 'dateOrder',
    example: example.text,
    options: orders.map((value, index) => {
      const day = example.days[index] ?? null;
      return day === null ? { value } : { value, reading: { type: 'day', value: day } };
    }),
    inferredAnswer: otherViableOrders.length === 0 ? viableOrder : null,
  };
}
