import { clamp, randomInt } from 'es-toolkit/math';
import { durationsMs } from '../config/durations';
import type { Settings } from './records';

const MIN_OPERAND = 11;
const MAX_OPERAND = 19;
const MAX_FAILURE_COUNT = 3;

export const GATE_ANSWER_LENGTH = 3;

export interface GateQuestion {
  a: number;
  b: number;
  product: number;
}

export type GateState = Pick<Settings, 'gateFailureCount' | 'gateLockedUntil'>;

export const OPEN_GATE: GateState = { gateFailureCount: 0, gateLockedUntil: null };

/** Returns a random question whose product differs from that of `previousQuestion`. */
export function createGateQuestion(previousQuestion?: GateQuestion): GateQuestion {
  const a = randomInt(MIN_OPERAND, MAX_OPERAND + 1);
  const b = randomInt(MIN_OPERAND, MAX_OPERAND + 1);
  const product = a * b;
  return product === previousQuestion?.product
    ? createGateQuestion(previousQuestion)
    : { a, b, product };
}

function startLockout(now: Date): GateState {
  const lockoutEnd = new Date(now.getTime() + durationsMs.gateLockout);
  return { gateFailureCount: 0, gateLockedUntil: lockoutEnd.toISOString() };
}

export function addGateFailure(gate: GateState, now: Date): GateState {
  const gateFailureCount = gate.gateFailureCount + 1;
  return gateFailureCount >= MAX_FAILURE_COUNT
    ? startLockout(now)
    : { gateFailureCount, gateLockedUntil: null };
}

export function getLockoutRemainingMs(gateLockedUntil: string, now: Date): number {
  return clamp(Date.parse(gateLockedUntil) - now.getTime(), 0, durationsMs.gateLockout);
}

/**
 * Returns the state that ends an expired lockout, or that shortens one which a clock moved backwards
 * has lengthened. Returns null when `gateLockedUntil` needs no change.
 */
export function getLockoutUpdate(gateLockedUntil: string, now: Date): GateState | null {
  const remainingMs = Date.parse(gateLockedUntil) - now.getTime();
  if (remainingMs <= 0) {
    return OPEN_GATE;
  }
  return remainingMs > durationsMs.gateLockout ? startLockout(now) : null;
}
