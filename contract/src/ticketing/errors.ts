export const ticketingErrors = {
  sold_out: 409,
  sales_ended: 409,
  free_ticket_limit: 409,
  payments_off: 409,
  payment_declined: 409,
  ticket_type_has_sales: 409,
  capacity_below_sales: 409,
  too_many_scanners: 409,
} as const;
