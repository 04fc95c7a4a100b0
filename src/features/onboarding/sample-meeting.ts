/** The start of the meeting in the examples, in minutes since local midnight. */
export const SAMPLE_START_MINUTE = 10 * 60;
