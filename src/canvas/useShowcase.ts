import { useMemo } from 'react';

import type { Size } from '@/animation/geometry';
import { buildTimeline, type Timeline } from '@/animation/timeline';
import { useTranslator } from '@/i18n/useTranslator';
import { showcaseStep } from '@/structures/core/example';
import type { NamedStructure } from '@/structures/core/structure';

/** A timeline that holds still on a structure's showcase picture. */
export function useShowcase(structure: NamedStructure, viewport: Size): Timeline {
  const { plain } = useTranslator();
  return useMemo(() => {
    const scene = structure.layout(showcaseStep(structure), { viewport, translate: plain });
    return buildTimeline([scene, scene], viewport);
  }, [structure, viewport, plain]);
}
