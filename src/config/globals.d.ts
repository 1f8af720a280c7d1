/** React Native provides the monotonic clock, and its type definitions omit it. */
declare const performance: { now(): number };
