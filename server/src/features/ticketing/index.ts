import { endpoints } from '@nightlife/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { listScans, scanTicket } from './door';
import { placeOrder, sweepHolds } from './ordering';
import { payOrder, sweepPayments } from './payment';
import { anonymiseBuyer, refundEvent, sendOwedRefunds } from './refunds';
import {
  addScanner,
  claimAssignments,
  listScannerEvents,
  listScanners,
  removeScanner,
} from './scanners';
import { readSales, storeTicketTypes } from './ticketTypes';
import { listReceipts, listTickets, readOrder, readWallet } from './wallet';

export const ticketingFeature: Feature = {
  routes: [
    route(endpoints.createOrder, (ctx, { body }) => placeOrder(ctx, body)),
    route(endpoints.payOrder, (ctx, { params }) => payOrder(ctx, params.id)),
    route(endpoints.getOrder, (ctx, { params }) => readOrder(ctx, params.id)),
    route(endpoints.getWallet, (ctx, { query }) => readWallet(ctx, query.timeZone)),
    route(endpoints.listTickets, (ctx, { query }) => listTickets(ctx, query)),
    route(endpoints.listReceipts, (ctx, { query }) => listReceipts(ctx, query)),
    route(endpoints.getSales, (ctx, { params }) => readSales(ctx, params.id)),
    route(endpoints.listScanners, (ctx, { params }) => listScanners(ctx, params.id)),
    route(endpoints.addScanner, (ctx, { params, body }) => addScanner(ctx, params.id, body.mobile)),
    route(endpoints.removeScanner, (ctx, { params }) =>
      removeScanner(ctx, params.id, params.scannerId),
    ),
    route(endpoints.listScannerEvents, (ctx, { query }) => listScannerEvents(ctx, query)),
    route(endpoints.scanTicket, (ctx, { body }) => scanTicket(ctx, body)),
    route(endpoints.listScans, (ctx, { params, query }) => listScans(ctx, params.id, query)),
  ],
  reactions: {
    ticketTypesOffered: storeTicketTypes,
    eventCancelled: refundEvent,
    mobileClaimed: claimAssignments,
    accountErased: anonymiseBuyer,
  },
  sweeps: [sweepPayments, sweepHolds, sendOwedRefunds],
};
