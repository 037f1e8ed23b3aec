import {
  createPageQuerySchema,
  idParamsSchema,
  searchQuerySchema,
  versionSchema,
} from '@kapualj/domain/common-schemas';
import { placeCategorySchema, placeInputSchema, staffPlaceSchema } from '@kapualj/domain/places';
import { z } from 'zod';
import { registerStaffResource } from '../staff/staff-resource.js';
import { createPlace, deletePlace, getPlace, listPlaces, updatePlace } from './place-store.js';

export const registerPlaceStaffRoutes = (app, context) =>
  registerStaffResource(app, context, {
    path: '/places',
    params: idParamsSchema,
    querystring: createPageQuerySchema().extend({
      q: searchQuerySchema.optional(),
      category: placeCategorySchema.optional(),
      isPositionApproximate: z.stringbool().optional(),
    }),
    body: placeInputSchema.extend({ version: versionSchema.optional() }),
    recordSchema: staffPlaceSchema,
    listRecords: listPlaces,
    getRecord: getPlace,
    createRecord: createPlace,
    updateRecord: updatePlace,
    deleteRecord: deletePlace,
  });
