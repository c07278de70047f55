import { formatBogotaTime, type RejectionCode } from '@cocuyo/core';
import type { Translator } from '../../locales';

export function translateRejection(
  t: Translator['t'],
  code: RejectionCode,
  usedAt: string | null | undefined,
): string {
  return code === 'already_used' && usedAt
    ? t('door.alreadyUsedAt', { time: formatBogotaTime(usedAt) })
    : t(`door.rejections.${code}`);
}
