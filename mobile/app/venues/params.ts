export type VenuesParams = {
  Venue: { id: string };
  VenueEditor: { id?: string } | undefined;
  VenueInsights: { id: string };
};
