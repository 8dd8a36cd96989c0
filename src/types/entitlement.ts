import * as z from 'zod';
import { fields } from './fields';

export const entitlementSchema = z.object({
  premium: z.boolean(),
  productId: z.string(),
  verifiedAt: fields.instant,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  premium: false,
  productId: '',
  verifiedAt: 0,
};
