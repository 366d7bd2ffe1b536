import { boatSchema } from '@core/boats/boat';
import { parseInput } from '@core/validation/parseInput';
import type { Router } from 'express';

import type { ServerContext } from '../context';
import { createSavedRecordRouter } from '../savedRecords/savedRecordRouter';
import { boatColumns, boats } from './tables';

export function createBoatRouter(context: ServerContext): Router {
  return createSavedRecordRouter(context, {
    recordName: 'Boat',
    table: boats,
    columns: boatColumns,
    parseValues: (body) => parseInput(boatSchema, body),
  });
}
