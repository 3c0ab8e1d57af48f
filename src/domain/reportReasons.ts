/** A report stores one of these codes, or the reporter's own text. */
export const REPORT_REASON_CODES = ['spam', 'abuse', 'unsafe', 'offTopic'] as const;
