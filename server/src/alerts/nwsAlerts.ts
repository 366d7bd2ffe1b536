import { ALERT_SEVERITIES } from '@core/alerts/alert';
import type { AlertMessage } from '@core/alerts/alertMessages';
import { toIsoTime, type IsoTime } from '@core/time/time';
import { isIsoTime } from '@core/validation/fields';
import { array, object, string, type InferType } from 'yup';

const timeSchema = string().test({
  name: 'time',
  skipAbsent: true,
  test: (text = '') => isIsoTime(text),
});

const featureSchema = object({
  geometry: object().nullable(),
  properties: object({
    id: string().required(),
    event: string().required(),
    status: string().required(),
    messageType: string().nullable(),
    urgency: string().nullable(),
    severity: string().nullable(),
    headline: string().nullable(),
    description: string().nullable(),
    instruction: string().nullable(),
    areaDesc: string().nullable(),
    sent: timeSchema.required(),
    effective: timeSchema.nullable(),
    onset: timeSchema.nullable(),
    expires: timeSchema.required(),
    ends: timeSchema.nullable(),
    geocode: object({ UGC: array(string().required()) }).optional(),
    parameters: object({ AWIPSidentifier: array(string()) }).optional(),
    references: array(object({ identifier: string().required() })),
  }).required(),
});

type Feature = InferType<typeof featureSchema>;

/** One invalid feature invalidates the collection, because skipping it could hide a warning. */
export const alertCollectionSchema = object({
  features: array(featureSchema).required(),
}).required();

/** A cancelled or upgraded alert can keep `messageType: Alert`, and then has `urgency: Past`. */
export function isActualHazard({ properties }: Feature): boolean {
  const { status, messageType, urgency } = properties;
  return status === 'Actual' && messageType !== 'Cancel' && urgency !== 'Past';
}

function convertToUtc(time: string): IsoTime {
  return toIsoTime(Date.parse(time));
}

/** Omits the product code, such as `SMWMFL`, that is the first line of some descriptions. */
function getDescription({ description, parameters }: Feature['properties']): string {
  const lines = (description ?? '').split('\n');
  const hasProductCode = parameters?.AWIPSidentifier?.includes(lines[0]);
  return (hasProductCode ? lines.slice(1) : lines).join('\n').trim();
}

export function toAlertMessage({ geometry, properties }: Feature): AlertMessage {
  return {
    alert: {
      id: properties.id,
      event: properties.event,
      severity: ALERT_SEVERITIES.find((severity) => severity === properties.severity) ?? 'Unknown',
      headline: properties.headline ?? null,
      description: getDescription(properties),
      instruction: properties.instruction ?? null,
      areaDescription: properties.areaDesc ?? '',
      startsAt: convertToUtc(properties.onset ?? properties.effective ?? properties.sent),
      // `expires` applies to the message, and is usually earlier than the end of the hazard.
      endsAt: convertToUtc(properties.ends ?? properties.expires),
    },
    sentAt: convertToUtc(properties.sent),
    zoneIds: properties.geocode?.UGC ?? [],
    replacedIds: properties.references?.map(({ identifier }) => identifier) ?? [],
    hasPolygon: Boolean(geometry),
  };
}
