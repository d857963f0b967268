import * as z from 'zod';
import { endpoint } from '../endpoint';
import { idField, idParams, mobileField, pageOf, pageQuery, timeZoneField } from '../fields';
import { scannerSchema, scanSchema, verdictSchema } from './door';
import {
  eventBriefSchema,
  newOrderSchema,
  orderSchema,
  receiptSchema,
  salesSchema,
  ticketSchema,
  walletSchema,
} from './order';
import { ticketingLimits } from './ticketType';

export const ticketingEndpoints = {
  createOrder: endpoint({
    method: 'POST',
    path: '/orders',
    summary: 'Hold tickets for ten minutes; a free order is complete at once',
    body: newOrderSchema,
    reply: orderSchema,
    status: 201,
    idempotent: true,
  }),
  payOrder: endpoint({
    method: 'POST',
    path: '/orders/:id/pay',
    summary: 'Have the server ask its gateway for the payment, and issue tickets or a refund',
    params: idParams,
    reply: orderSchema,
  }),
  getOrder: endpoint({
    method: 'GET',
    path: '/orders/:id',
    summary: 'One of your orders, with its tickets',
    params: idParams,
    reply: orderSchema,
  }),
  getWallet: endpoint({
    method: 'GET',
    path: '/wallet',
    summary: 'Payments less refunds in this calendar month and the last, per currency',
    query: z.object({ timeZone: timeZoneField.default('UTC') }),
    reply: walletSchema,
  }),
  listTickets: endpoint({
    method: 'GET',
    path: '/tickets',
    summary: 'Your tickets, the latest event first',
    query: pageQuery,
    reply: pageOf(ticketSchema),
  }),
  listReceipts: endpoint({
    method: 'GET',
    path: '/receipts',
    summary: 'Your receipts, newest first',
    query: pageQuery,
    reply: pageOf(receiptSchema),
  }),
  getSales: endpoint({
    method: 'GET',
    path: '/events/:id/sales',
    summary: "An event's RSVPs, sales and admissions, for its managers",
    params: idParams,
    reply: salesSchema,
  }),
  listScanners: endpoint({
    method: 'GET',
    path: '/events/:id/scanners',
    summary: "An event's door staff, for its managers",
    params: idParams,
    reply: pageOf(scannerSchema),
  }),
  addScanner: endpoint({
    method: 'POST',
    path: '/events/:id/scanners',
    summary: 'Let a number scan for an event, now or when it signs up',
    params: idParams,
    body: z.object({ mobile: mobileField }),
    reply: scannerSchema,
    status: 201,
  }),
  removeScanner: endpoint({
    method: 'DELETE',
    path: '/events/:id/scanners/:scannerId',
    summary: 'Take a scanner off an event',
    params: idParams.extend({ scannerId: idField }),
  }),
  listScannerEvents: endpoint({
    method: 'GET',
    path: '/me/scanner-events',
    summary: 'Events that you scan for: the soonest first, then those that are over',
    query: pageQuery,
    reply: pageOf(eventBriefSchema),
  }),
  scanTicket: endpoint({
    method: 'POST',
    path: '/scans',
    summary: 'Check a code at the door and mark its ticket used, in one step',
    body: z.object({ code: z.string().max(ticketingLimits.scannedLength), eventId: idField }),
    reply: verdictSchema,
    idempotent: true,
  }),
  listScans: endpoint({
    method: 'GET',
    path: '/events/:id/scans',
    summary: "An event's scans, newest first, for its scanners and managers",
    params: idParams,
    query: pageQuery,
    reply: pageOf(scanSchema).extend({ admittedCount: z.int() }),
  }),
};
