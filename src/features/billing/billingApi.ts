import { api } from '../../api/generated';
import type { Dependencies } from '../../app/dependencies';
import type { StorePlan } from '../../platform/billing';
import { applyTimeout } from '../../utils/applyTimeout';

const PRICE_TIMEOUT_MS = 15_000;

export const { useGetStorePlansQuery } = api.injectEndpoints({
  endpoints: build => ({
    getStorePlans: build.query<StorePlan[], void>({
      async queryFn(_argument, { extra }) {
        const { billing } = (extra as Dependencies).services;
        try {
          const plans = await applyTimeout(billing.getPlans(), PRICE_TIMEOUT_MS);
          return plans.length > 0
            ? { data: plans }
            : { error: { code: 'store_unavailable', message: 'The store returned 0 plans' } };
        } catch (error) {
          return { error: { code: 'store_unavailable', message: String(error) } };
        }
      },
      providesTags: ['Billing'],
    }),
  }),
});
