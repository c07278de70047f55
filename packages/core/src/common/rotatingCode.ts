export const TIME_STEP_MS = 30_000;
const TIME_STEP_TOLERANCE = 1;

/**
 * The content of a rotating QR code. `signature` is the lowercase hex HMAC-SHA256 of the decimal
 * `timeStep`, keyed with the decoded bytes of the item's `qrSecret`.
 */
export interface RotatingCode {
  itemId: string;
  timeStep: number;
  signature: string;
}

const ROTATING_CODE_PATTERN =
  /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.(\d{1,12})\.([0-9a-f]{64})$/;

export function getTimeStep(now: Date): number {
  return Math.floor(now.getTime() / TIME_STEP_MS);
}

export function isTimeStepCurrent(timeStep: number, now: Date): boolean {
  return Math.abs(timeStep - getTimeStep(now)) <= TIME_STEP_TOLERANCE;
}

export function formatRotatingCode({ itemId, timeStep, signature }: RotatingCode): string {
  return `${itemId}.${timeStep}.${signature}`;
}

export function parseRotatingCode(payload: string): RotatingCode | null {
  const [, itemId, timeStep, signature] = ROTATING_CODE_PATTERN.exec(payload.trim()) ?? [];
  if (!itemId || !timeStep || !signature) {
    return null;
  }
  return { itemId, timeStep: Number(timeStep), signature };
}
