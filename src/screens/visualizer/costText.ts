import type { Translator } from '@/i18n/translator';
import { COST_UNITS, type Cost } from '@/structures/core/operation';

export function costText(cost: Cost, { t }: Translator): string {
  return COST_UNITS.flatMap((unit) => {
    const count = cost[unit];
    return count === undefined ? [] : t(`cost.${unit}`, { count });
  }).join(' · ');
}
