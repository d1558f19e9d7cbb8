import { z } from 'zod';

const attentionReasonSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('not_fueled'), startTime: z.string() }),
  z.object({ kind: z.literal('missed_recovery'), dueTime: z.string() }),
  z.object({ kind: z.literal('behind_on_energy') }),
  z.object({
    kind: z.literal('behind_on_water'),
    glasses: z.number(),
    yesterday: z.boolean().optional(),
  }),
  z.object({ kind: z.literal('under_target'), days: z.number() }),
]);
export type AttentionReason = z.infer<typeof attentionReasonSchema>;

/** How an athlete's day stands against what the plan expected by now. */
export const attentionSchema = z.object({
  state: z.enum(['needs_attention', 'not_logged', 'ok']),
  /** Most pressing first. */
  reasons: z.array(attentionReasonSchema),
  /** What has no log today, which says nothing of what was eaten or drunk. */
  notLogged: z.array(z.enum(['food', 'drinks'])),
  /** Meals that were due and have no log, once some food is logged and falls short without them. */
  unloggedMeals: z.number(),
  /** The start of a demanding workout in the next three hours. */
  trainsAt: z.string().nullable(),
  expectedKcalPct: z.number(),
  expectedWaterPct: z.number(),
  /** As the water card says, which is sooner than it is a reason. A stored row may lack it. */
  behindWaterPace: z.boolean().optional(),
});
export type Attention = z.infer<typeof attentionSchema>;
