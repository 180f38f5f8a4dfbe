import type {
  NewSitePoint,
  PlanPlacement,
  Site,
  SitePlan,
  SitePoint,
} from '../../../api/generated';
import {
  type DecryptionContext,
  hasFields,
  isSignedWithFormerKey,
  readEnvelope,
} from '../../base/encryption/lib/envelopeVerification';
import { parseEncryptedFile } from '../../base/files/encryptedFiles';
import { isInRange } from './encryptedMap';
import { MAX_PLAN_SIZE_M, MIN_PLAN_SIZE_M } from './planFrame';

interface Signed {
  /** The author's current safety number does not cover the item. */
  hasFormerKey?: boolean;
}

export type ReadablePlan = SitePlan & Signed;
export type ReadablePoint = SitePoint & Signed;

interface ReadableSite {
  plan?: ReadablePlan;
  points: ReadablePoint[];
}

function readSiteEnvelope(context: DecryptionContext, envelope: string) {
  const result = readEnvelope(context, envelope, { kind: 'site' });
  return {
    content: typeof result === 'string' ? null : result.content,
    hasFormerKey: isSignedWithFormerKey(context, result),
  };
}

function isPlacement(value: unknown): value is PlanPlacement {
  const types = { lat: 'number', lng: 'number', sizeM: 'number', rotationDeg: 'number' } as const;
  return (
    hasFields<PlanPlacement>(value, types) &&
    isInRange(value) &&
    value.sizeM >= MIN_PLAN_SIZE_M &&
    value.sizeM <= MAX_PLAN_SIZE_M
  );
}

function decryptPlan(context: DecryptionContext, plan: Site['plan']): ReadablePlan | undefined {
  if (!plan || !('envelope' in plan)) {
    return undefined;
  }
  const { content, hasFormerKey } = readSiteEnvelope(context, plan.envelope);
  const { file, placement } = Object(content) as Record<string, unknown>;
  const image = parseEncryptedFile(plan.image.url, file);
  return image && isPlacement(placement)
    ? { id: plan.id, image, placement, hasFormerKey }
    : undefined;
}

function decryptPoint(context: DecryptionContext, point: Site['points'][number]): ReadablePoint[] {
  if (!('envelope' in point)) {
    return [];
  }
  const { content, hasFormerKey } = readSiteEnvelope(context, point.envelope);
  const types = { lat: 'number', lng: 'number', label: 'string' } as const;
  if (!hasFields<NewSitePoint>(content, types) || !isInRange(content)) {
    return [];
  }
  const { lat, lng, label } = content;
  return [{ id: point.id, lat, lng, label, hasFormerKey }];
}

/** `context` is null in an unencrypted room. An encrypted room shows no unsigned item. */
export function toReadableSite(
  { plan, points }: Site,
  context: DecryptionContext | null,
): ReadableSite {
  if (!context) {
    return {
      plan: plan && 'placement' in plan ? plan : undefined,
      points: points.filter(point => 'lat' in point),
    };
  }
  return {
    plan: decryptPlan(context, plan),
    points: points.flatMap(point => decryptPoint(context, point)),
  };
}
