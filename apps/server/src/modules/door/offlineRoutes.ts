import {
  createPageSchema,
  doorConflictSchema,
  idParamsSchema,
  manifestIndexSchema,
  manifestPageQuerySchema,
  manifestPageSchema,
  offlineScanBatchResultSchema,
  offlineScanBatchSchema,
  pageQuerySchema,
} from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { MANAGEMENT_ROLES, VENUE_STAFF_ROLES } from '../../plugins/accessControl';
import { listEventConflicts, listRecentConflicts } from './conflictQueries';
import { getManifestIndex, listManifestTickets } from './manifest';
import { createScanContext } from './scanRecords';
import { uploadOfflineScans } from './uploadOfflineScans';

export const offlineDoorRoutes: RoutePlugin = async (server, { dependencies }) => {
  const { database, clock } = dependencies;

  server.get(
    '/door/manifest',
    {
      config: { access: VENUE_STAFF_ROLES },
      schema: {
        summary: "Get the events of tonight's manifest",
        response: { 200: manifestIndexSchema },
      },
    },
    ({ actor }) => getManifestIndex(database, createScanContext(actor, clock.getNow())),
  );

  server.get(
    '/door/events/:id/tickets',
    {
      config: { access: VENUE_STAFF_ROLES },
      schema: {
        summary: "List the tickets of an event in tonight's manifest, or those that changed",
        params: idParamsSchema,
        querystring: manifestPageQuerySchema,
        response: { 200: manifestPageSchema },
      },
    },
    ({ actor, params, query }) =>
      listManifestTickets(database, createScanContext(actor, clock.getNow()), params.id, query),
  );

  server.post(
    '/door/offline-scans',
    {
      config: { access: VENUE_STAFF_ROLES },
      schema: {
        summary: 'Upload the admissions that a scanner decided offline',
        body: offlineScanBatchSchema,
        response: { 200: offlineScanBatchResultSchema },
      },
    },
    ({ actor, body }) => uploadOfflineScans(dependencies, actor, body),
  );

  server.get(
    '/door/conflicts',
    {
      config: { access: VENUE_STAFF_ROLES },
      schema: {
        summary: "List the venue's recent offline admissions that could not be applied",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(doorConflictSchema) },
      },
    },
    ({ actor, query }) =>
      listRecentConflicts(database, createScanContext(actor, clock.getNow()), query),
  );

  server.get(
    '/manage/events/:id/door-conflicts',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: "List an event's offline admissions that could not be applied",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(doorConflictSchema) },
      },
    },
    ({ actor, params, query }) => listEventConflicts(database, actor, params.id, query),
  );
};
