import { number, object, type InferType } from 'yup';

import {
  createChoice,
  createNumberInRange,
  createOptionalText,
  createOptionalTime,
  positionFields,
} from '../validation/fields';
import { REPORT_MODES, REPORT_TYPES, WEATHER_CONDITIONS } from './report';

export const MAX_NOTE_LENGTH = 280;
export const MAX_WAVE_FT = 40;
export const WAVE_STEP_FT = 0.5;

const reporterFixSchema = object({
  ...positionFields,
  accuracyM: number().typeError('GPS accuracy must be a number').nullable().default(null),
  recordedAt: createOptionalTime('GPS time').required('GPS time is required'),
}).typeError('The GPS fix is not valid');

export const reportSchema = object({
  type: createChoice('Report type', REPORT_TYPES),
  mode: createChoice('Mode', REPORT_MODES),
  ...positionFields,
  waveFt: createNumberInRange('Wave height', 0, MAX_WAVE_FT)
    .nullable()
    .default(null)
    .test(
      'required',
      'Choose a wave height',
      (value, { parent }) => parent.type !== 'wave' || value !== null,
    )
    .test(
      'step',
      'Wave height must be in steps of 0.5 ft',
      (value) => (value ?? 0) % WAVE_STEP_FT === 0,
    ),
  weather: createChoice('Weather', WEATHER_CONDITIONS)
    .nullable()
    .notRequired()
    .default(null)
    .test(
      'required',
      'Choose the weather',
      (value, { parent }) => parent.type !== 'weather' || value !== null,
    ),
  note: createOptionalText('Note', MAX_NOTE_LENGTH),
  observedAt: createOptionalTime('Observation time'),
  reporterFix: reporterFixSchema.nullable().default(null),
});

export type ReportInput = InferType<typeof reportSchema>;
