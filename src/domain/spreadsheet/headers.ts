import type { DurationUnit } from './cells/durationCell';
import { convertFullWidth, createWordSet, foldText } from './cells/words';

const MEASURE_WORDS =
  'parameter metric measure measurement variable tracker habit indicator messgröße mesure';

const HEADER_WORDS = {
  // "Día" is absent because it folds to the DIA of a blood pressure log.
  date: createWordSet(`date day datetime timestamp when epoch unix unixtime datum tag dag dato jour
    fecha data giorno dzień zeitpunkt zeitstempel horodateur päivä pvm tarih дата 日付 日期 날짜`),
  time: createWordSet('time zeit tijd tid czas время 时间 시간'),
  timeOfDay: createWordSet(`timeofday clock start starttime measurementtime timeofmeasurement
    localtime uhrzeit heure hora horário ora orario tijdstip klockan godzina kello saat 時刻`),
  year: createWordSet('year yr yyyy jahr année año anno jaar år rok год 年'),
  month: createWordSet('month mon mo mm monat mois mes mese maand månad måned miesiąc месяц 月'),
  day: createWordSet('day dd dayofmonth tag jour día giorno dag dzień день 日'),
  hour: createWordSet('hour hh stunde'),
  minute: createWordSet('minute'),
  note: createWordSet(`note notes comment comments remark remarks memo description log notiz notizen
    kommentar bemerkung bemerkungen anmerkung commentaire commentaires remarque remarques nota notas
    comentario comentarios observaciones observações commento opmerking opmerkingen notitie
    anteckning uwagi заметка комментарий メモ 备注`),
  measure: createWordSet(MEASURE_WORDS),
  /** Columns that may name the measure, but also a person or a group of measures. */
  name: createWordSet(`${MEASURE_WORDS} name type category item typ tipo`),
  value: createWordSet(`value amount quantity qty reading result wert messwert valeur valor valore
    waarde värde wartość значение`),
  unit: createWordSet('unit units einheit unité unidad unidade unità eenheid enhet'),
  /** Columns that number or locate the rows and measure nothing. */
  metadata:
    createWordSet(`id uuid nr index day weekday dayofweek dow week month year wochentag monat jahr
    timezone tz offset timeoffset lat lng lon latitude longitude device serialnumber`),
  rating: createWordSet('mood rating stars quality stimmung laune bewertung humeur ánimo umore'),
  /** Beside these, "Time" may be how long the activity took. */
  timedActivity: createWordSet(`distance km mi miles meters metres pace speed laps lengths run race
    swim ride pos position pb strecke distanz distancia afstand`),
  /** Quantities whose entries add up over a period. */
  cumulative: createWordSet('steps distance calories kcal reps floors schritte strecke pas pasos'),
};

type HeaderMeaning = keyof typeof HEADER_WORDS;

const KNOWN_UNITS = createWordSet(`% kg g mg lb lbs oz st km m cm mm mi miles ft l ml dl cups kcal
  cal kj bpm mmhg mg/dl mmol/l °c °f h hr hrs hours min mins minutes s sec secs seconds ms km/h kmh
  mph steps € $ £ кг км см`);
const BRACKETED_UNIT = /^(.+?)\s*[([]\s*(?:in\s)?([^()[\]]+?)\s*[)\]]$/;
const TRAILING_UNIT = /^(.+?)(?:,\s*|\s+in\s+|\s+\/\s+|[\s_]+|(?=%))([^\s_]+)$/i;
const MAX_HEADER_LENGTH = 200;
const MAX_BRACKETED_UNIT_LENGTH = 12;
const DURATION_UNIT_PATTERNS: [DurationUnit, RegExp][] = [
  ['hours', /^(?:hh?:?mm?(?::?ss)?|h|hrs?|hours?|std|stunden|heures|horas)$/],
  ['minutes', /^(?:mm?:ss|mmss|min:sec|mins?|minutes?|minuten|minutos|pace)$/],
  ['seconds', /^(?:s|secs?|seconds?|sekunden)$/],
];

function splitWords(header: string): string[] {
  return foldText(header.replace(/([a-z])([A-Z])/g, '$1 $2')).match(/[\p{L}\d:'’]+/gu) ?? [];
}

/** The letters and digits of `header` before any brackets, folded: "Date (UTC)" gives "date". */
export function getHeaderKey(header: string): string {
  const [text = ''] = header.slice(0, MAX_HEADER_LENGTH).split(/[([]/);
  return foldText(text).replace(/[^\p{L}\d]/gu, '');
}

/** Whether the whole of `header` has `meaning`. */
export function isHeaderOf(meaning: HeaderMeaning, header: string): boolean {
  return HEADER_WORDS[meaning].has(getHeaderKey(header));
}

/** Whether `header` or any word in it has `meaning`. */
export function hasHeaderWord(meaning: HeaderMeaning, header: string): boolean {
  return (
    isHeaderOf(meaning, header) || splitWords(header).some(word => HEADER_WORDS[meaning].has(word))
  );
}

export function isKnownUnit(unit: string): boolean {
  return KNOWN_UNITS.has(foldText(unit));
}

/** Spellings of one unit, such as "lb" and "Lbs.", have equal keys. */
export function getUnitKey(unit: string): string {
  return unit
    .toLowerCase()
    .replace(/[.\s]/g, '')
    .replace(/([a-z]{2})s$/, '$1');
}

/** The unit that a header such as "Sleep (h:mm)" or "time_mmss" gives to its durations. */
export function findDurationUnit(header: string): DurationUnit | null {
  const words = splitWords(header);
  const match = DURATION_UNIT_PATTERNS.find(([, pattern]) =>
    words.some(word => pattern.test(word)),
  );
  return match?.[0] ?? null;
}

/** Turns an identifier such as "body_fat" into "Body fat". */
export function formatName(text: string): string {
  const name = text.replace(/[_\s]+/g, ' ').trim();
  return name === name.toLowerCase() ? name.charAt(0).toUpperCase() + name.slice(1) : name;
}

/** "(kg)" and "(1-10)" are units; "(morning)" and "(left)" tell two measures apart. */
function isBracketedUnit(text: string): boolean {
  const isWord =
    /^(?:\p{L}{4,}|[ap]m|avg|max|low|[LR])(?:\s|$)/u.test(text) || /^[AP]M$/.test(text);
  return text.length <= MAX_BRACKETED_UNIT_LENGTH && (isKnownUnit(text) || !isWord);
}

/** Splits "Weight (kg)", "Fat %" or "distance_km" into a name and a unit. */
export function splitHeader(header: string): { name: string; unit: string | null } {
  const text = convertFullWidth(header.slice(0, MAX_HEADER_LENGTH)).replace(/\s+/g, ' ');
  const [, bracketedName, bracketedUnit] = BRACKETED_UNIT.exec(text) ?? [];
  if (bracketedName && bracketedUnit && isBracketedUnit(bracketedUnit)) {
    return { name: formatName(bracketedName), unit: bracketedUnit };
  }
  const [, name, unit = ''] = TRAILING_UNIT.exec(text) ?? [];
  // "Total steps", "Resting HR", "Pulse min" and "Arm L" end in a part of their name.
  const isNamePart = /[\s_](?:steps|hr)$|[^,]\s(?:miles|cups|hours|min|minutes|seconds|l)$/i.test(
    text,
  );
  const isUnit = (isKnownUnit(unit) && !isNamePart) || /^(?:hh?:?mm|mm:?ss)/i.test(unit);
  return name && isUnit ? { name: formatName(name), unit } : { name: formatName(text), unit: null };
}
