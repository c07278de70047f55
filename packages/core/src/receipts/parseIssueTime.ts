import { BOGOTA_OFFSET, formatInBogota } from '../common/bogotaTime';

export interface IssueTime {
  /** `yyyy-MM-dd` in Bogotá. */
  issueDate: string | null;
  /** ISO 8601 with Bogotá's offset; `null` if only the date is known. */
  issuedAt: string | null;
}

// Each pattern's replacement is the ISO 8601 date.
const DATE_FORMATS = [
  { pattern: /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)/, replacement: '$1-$2-$3' },
  { pattern: /^(\d{4})(\d\d)(\d\d)/, replacement: '$1-$2-$3' },
  { pattern: /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})/, replacement: '$3-$2-$1' },
];

// Hour, minute, second, `a` or `p` of a 12-hour clock, and offset.
const TIME_PATTERN =
  /^T? ?(\d\d?):?([0-5]\d)(?::?([0-5]\d)(?:\.\d{1,9})?)?(?![:\d])(?: ?([ap])\.? ?m\.?)? ?(Z|[+-]\d\d:?\d\d)?/i;

function isCalendarDate(date: string): boolean {
  // `Date` moves February 30 into March, and `toJSON` returns null for an invalid date.
  return date.startsWith('20') && new Date(date).toJSON()?.slice(0, 10) === date;
}

function parseDate(text: string): { date: string; remainingText: string } | null {
  for (const { pattern, replacement } of DATE_FORMATS) {
    const dateText = pattern.exec(text)?.[0];
    if (dateText !== undefined) {
      const date = dateText.replace(pattern, replacement).replace(/\b\d\b/g, '0$&');
      return isCalendarDate(date) ? { date, remainingText: text.slice(dateText.length) } : null;
    }
  }
  return null;
}

function parseInstant(date: string, timeText: string): Date | null {
  const match = TIME_PATTERN.exec(timeText.toUpperCase());
  if (!match) {
    return null;
  }
  const [, hourText, minute, second = '00', meridiem, offset = BOGOTA_OFFSET] = match;
  const afternoonHours = meridiem === 'P' ? 12 : 0;
  const hour = meridiem ? (Number(hourText) % 12) + afternoonHours : Number(hourText);
  const isoOffset = offset.replace(/(\d\d)(\d\d)/, '$1:$2');
  const isoHour = String(hour).padStart(2, '0');
  const instant = new Date(`${date}T${isoHour}:${minute}:${second}${isoOffset}`);
  return Number.isNaN(instant.getTime()) ? null : instant;
}

/** Parses an invoice's date and time. `dateText` may include the time: `20261122025634`. */
export function parseIssueTime(dateText: string, timeText: string): IssueTime {
  const parsedDate = parseDate(dateText);
  if (!parsedDate) {
    return { issueDate: null, issuedAt: null };
  }
  const { date, remainingText } = parsedDate;
  const instant = parseInstant(date, timeText) ?? parseInstant(date, remainingText);
  if (!instant) {
    return { issueDate: date, issuedAt: null };
  }
  const issuedAt = formatInBogota(instant, "yyyy-MM-dd'T'HH:mm:ss") + BOGOTA_OFFSET;
  return { issueDate: issuedAt.slice(0, 10), issuedAt };
}
